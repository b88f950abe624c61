import uniq from 'lodash/uniq';
import {StyleSheet} from 'react-native';
import {minutesRun} from '#domain/progress/days.js';
import {isOverCurrent} from '#domain/sessions/alerts.js';
import {space} from '../../../assets/styles';
import {Row, Section, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDateTime} from '../../../utils/format';
import {joined} from '../../../utils/planWords';
import {milliamps, minutes, offPlanWords} from '../../../utils/sessionWords';

function Run({run, session, timeZone}) {
  const {t} = useTranslation('progress');
  const {item, deviceRuns} = session;
  const isOver = isOverCurrent(run, item);
  const isAlarming = isOver || Boolean(run.offPlan);
  const isLast = run === deviceRuns.at(-1);
  return (
    <Row
      ruled={!isLast}
      icon={isAlarming ? 'flash-alert-outline' : 'flash-outline'}
      tone={isAlarming ? 'danger' : undefined}
      title={t(isOver ? 'device.overCap' : 'device.peak', {
        peak: milliamps(run.peakMa),
        cap: milliamps(item.maxMa),
      })}
      subtitle={joined([
        formatDateTime(run.startedAt, timeZone),
        minutes(run.minutes),
        // The heading says so of the last.
        run.aborted && !isLast && t('states.stopped'),
      ])}
    >
      {run.offPlan && (
        <Text variant="label" tone="danger">
          {offPlanWords(run.offPlan, {
            minutes: minutesRun([session]),
            prescribed: item.minutes,
          })}
        </Text>
      )}
    </Row>
  );
}

export default function DeviceLog({session, timeZone}) {
  const {t} = useTranslation('progress');
  const {item, deviceRuns} = session;
  if (deviceRuns.length === 0) {
    return (
      item.type === 'electro' && (
        <Section title={t('device.title')}>
          <Text tone="muted">{t('device.none')}</Text>
        </Section>
      )
    );
  }
  const deviceSerial = uniq(deviceRuns.map((run) => run.deviceSerial)).join(
    ', ',
  );
  const isElsewhere = deviceRuns.some(
    ({startedAt}) =>
      formatDateTime(startedAt, timeZone) !== formatDateTime(startedAt),
  );
  return (
    <Section flush title={t('device.title')}>
      {deviceRuns.map((run) => (
        <Run key={run.id} {...{run, session, timeZone}} />
      ))}
      <Text selectable variant="caption" tone="muted" style={styles.source}>
        {joined([
          t('device.serial', {deviceSerial}),
          isElsewhere &&
            t('device.zone', {zone: timeZone.replaceAll('_', ' ')}),
        ])}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  source: {paddingHorizontal: space.md, paddingBottom: space.inset},
});
