import {Fact} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatAs} from '../../../utils/format';
import {amountWords} from './words';

const fullDate = (date) => formatAs('ddd D MMM YYYY', date);

/** One version of a follow-up. */
export default function NoteFacts({note}) {
  const {t} = useTranslation('followUps');
  const {date, channel, outcome, findings, painScore, measurement, nextDate} =
    note;
  const contact = [
    fullDate(date),
    t(`channels.${channel}`),
    outcome !== 'reached' && t(`outcomes.${outcome}`),
  ];
  return (
    <>
      <Fact
        label={t('detail.contact')}
        value={contact.filter(Boolean).join(' · ')}
      />
      <Fact label={t('fields.findings')} value={findings} />
      <Fact
        label={t('fields.painScore')}
        value={painScore === null ? null : t('detail.pain', {score: painScore})}
      />
      {measurement && (
        <Fact label={measurement.name} value={amountWords(measurement)} />
      )}
      <Fact
        label={t('fields.nextDate')}
        value={nextDate ? fullDate(nextDate) : t('detail.noNext')}
      />
    </>
  );
}
