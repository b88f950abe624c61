import isEqual from 'lodash/isEqual';
import {useMemo} from 'react';
import {View} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {effectOf} from '#domain/care/effect.js';
import {layout} from '../../assets/styles';
import {Banner, Card, Fact, Loading} from '../../components';
import {useCareFacts} from '../../hook/useCareChange';
import {useTranslation} from '../../hook/useTranslation';
import {heldName} from '../../utils/careWords';
import {formatDay} from '../../utils/format';
import {joined} from '../../utils/planWords';

function dayTitle(t, date, today) {
  if (date === today) return t('today');
  return date === addDays(today, 1) ? t('tomorrow') : formatDay(date);
}

function askedWords(t, {item, bouts, done}) {
  const name = bouts > 1 ? t('times', {name: item.name, bouts}) : item.name;
  if (done === 0) return name;
  return t(done === bouts ? 'done' : 'partlyDone', {name, done});
}

function dayWords(t, {asked, paused}) {
  if (asked.length === 0) return t(paused ? 'paused' : 'nothing');
  return asked.map((each) => askedWords(t, each)).join(', ');
}

const isAskedAgain = (day, before) =>
  before?.asked.length > 0 && isEqual(day.asked, before.asked);

function Notes({
  change,
  needsTelling,
  effect: {days, keepsToday, ended, cancelled, holds},
}) {
  const {t} = useTranslation('care', {keyPrefix: 'effect'});
  const isPublishing = change.kind === 'publish';
  const lasting = isPublishing || change.kind === 'release' ? holds : [];
  const warnings = [
    ...cancelled.map(({title, startDate}) =>
      t('cancels', {title, day: formatDay(startDate)}),
    ),
    ...lasting.map((hold) => t('staysHeld', {name: heldName(hold)})),
    // Review has its own words for a new plan.
    needsTelling && !isPublishing && t('onPaper'),
  ].filter(Boolean);
  const notes = [
    keepsToday &&
      t(change.plan.continues ? 'keepsDose' : 'keepsToday', {
        title: days[0].planTitle,
      }),
    ...ended.map(({title}) => t('ends', {title})),
  ].filter(Boolean);
  return (
    <>
      {warnings.map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
      {notes.length > 0 && <Banner message={notes.join(' ')} />}
    </>
  );
}

/** What the patient will be asked to do once `change` is made, and what else ends. */
export default function ChangeEffect({patient, change, hasDied}) {
  const {t} = useTranslation('care', {keyPrefix: 'effect'});
  const {today, plans} = useCareFacts(patient);
  const effect = useMemo(
    () => plans && effectOf(patient, change, today, plans),
    [patient, change, today, plans],
  );
  if (!effect) return <Loading size="small" />;
  const {days} = effect;
  const isAllOver =
    days.length === 1 && days[0].asked.length === 0 && !days[0].paused;
  const hasTwoPlans = new Set(days.map(({planTitle}) => planTitle)).size > 1;
  return (
    <View aria-live="polite" style={layout.stack}>
      <Card>
        {isAllOver ? (
          <Fact label={t('fromToday')} value={t('nothing')} />
        ) : (
          days.map((day, index) => (
            <Fact
              key={day.date}
              label={joined([
                dayTitle(t, day.date, today),
                hasTwoPlans && day.planTitle,
              ])}
              value={
                isAskedAgain(day, days[index - 1])
                  ? t('same')
                  : dayWords(t, day)
              }
            />
          ))
        )}
        {days.length === 1 && !isAllOver && (
          <Fact label={t('later')} value={t('nothing')} />
        )}
      </Card>
      <Notes {...{change, effect}} needsTelling={patient.onPaper && !hasDied} />
    </View>
  );
}
