import {isOverCurrent} from '#domain/sessions/alerts.js';
import {Row, Section, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDateTime} from '../../../utils/format';
import {joined} from '../../../utils/planWords';
import {milliamps, minutes} from '../../../utils/sessionWords';

function Run({run, item, ruled}) {
  const {t} = useTranslation('progress');
  const isOver = isOverCurrent(run, item);
  const peak = milliamps(run.peakMa);
  return (
    <Row
      ruled={ruled}
      icon={isOver ? 'flash-alert-outline' : 'flash-outline'}
      tone={isOver ? 'danger' : undefined}
      title={t(isOver ? 'device.overCap' : 'device.peak', {
        peak,
        cap: milliamps(item.maxMa),
      })}
      subtitle={joined([
        formatDateTime(run.startedAt),
        minutes(run.minutes),
        run.aborted && t('device.aborted'),
      ])}
    >
      <Text selectable variant="caption" tone="muted">
        {t('device.serial', run)}
      </Text>
    </Row>
  );
}

export default function DeviceLog({session: {item, deviceRuns}}) {
  const {t} = useTranslation('progress');
  const hasRuns = deviceRuns.length > 0;
  if (!hasRuns && item.type !== 'electro') return null;
  return (
    <Section flush={hasRuns} title={t('device.title')}>
      {hasRuns ? (
        deviceRuns.map((run) => (
          <Run
            key={run.id}
            run={run}
            item={item}
            ruled={run !== deviceRuns.at(-1)}
          />
        ))
      ) : (
        <Text tone="muted">{t('device.none')}</Text>
      )}
    </Section>
  );
}
