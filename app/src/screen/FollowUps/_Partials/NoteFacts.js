import {seriesKey} from '#domain/measures/catalogue.js';
import {amountWords} from '#domain/measures/values.js';
import {Fact} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {measureName} from '../../../utils/followUpWords';
import {formatAs} from '../../../utils/format';

const fullDate = (date) => formatAs('ddd D MMM YYYY', date);

/** One version of a follow-up. */
export default function NoteFacts({note}) {
  const {t} = useTranslation('followUps');
  const {date, channel, outcome, findings, painScore, measurements, nextDate} =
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
      {measurements.map((reading) => (
        <Fact
          key={seriesKey(reading)}
          label={measureName(reading)}
          value={amountWords(reading)}
        />
      ))}
      <Fact
        label={t('fields.nextDate')}
        value={nextDate && fullDate(nextDate)}
      />
    </>
  );
}
