import {memo} from 'react';
import {View} from 'react-native';
import {laterPhaseOf} from '#domain/plans/review.js';
import {layout} from '../../../assets/styles';
import {Card, Section, Text} from '../../../components';
import useDrawnCount from '../../../hook/useDrawnCount';
import {useTranslation} from '../../../hook/useTranslation';
import {nameOf} from '../../../utils/planWords';
import ItemLine from '../_Partials/ItemLine';
import PhaseHeading from '../_Partials/PhaseHeading';
import {FieldChanges} from './Changes';

function ChangeLine({change}) {
  const {t} = useTranslation('plans');
  const {kind, item} = change;
  return (
    <ItemLine item={item}>
      {kind !== 'changed' && (
        <Text variant="label" tone={kind === 'added' ? 'warning' : 'muted'}>
          {t(`review.${kind}`)}
        </Text>
      )}
      <FieldChanges change={change} />
    </ItemLine>
  );
}

function Lines({title, changes}) {
  if (changes.length === 0) return null;
  return (
    <View style={layout.stack}>
      <Text variant="label">{title}</Text>
      {changes.map((change) => (
        <ChangeLine key={change.item.id} change={change} />
      ))}
    </View>
  );
}

function Names({kind, changes}) {
  const {t} = useTranslation('plans');
  const names = changes
    .filter((change) => change.kind === kind)
    .map(({item}) => nameOf(item));
  if (names.length === 0) return null;
  return (
    <Text variant="caption" tone="muted">
      {t(`review.names.${kind}`, {names: names.join(', ')})}
    </Text>
  );
}

const LaterPhase = memo(({phase, draft, earlier}) => {
  const {t} = useTranslation('plans');
  const {changes, edits} = laterPhaseOf(draft, earlier, phase);
  return (
    <Card>
      <PhaseHeading phase={phase} />
      <Lines title={t('review.edits')} changes={edits} />
      <Lines
        title={t('review.risesFrom', {number: phase.index})}
        changes={changes.filter(({rise}) => rise)}
      />
      <Lines
        title={t('review.otherChanges')}
        changes={changes.filter(({kind, rise}) => kind === 'changed' && !rise)}
      />
      <Names kind="kept" changes={changes} />
      <Names kind="removed" changes={changes} />
    </Card>
  );
});

/** Each phase to come, with how it differs from the one before it. */
export default function LaterPhases({later, ...plans}) {
  const {t} = useTranslation('plans');
  const shown = later.slice(0, useDrawnCount(later.length, 0, 1));
  if (shown.length === 0) return null;
  return (
    <Section title={t('review.laterPhases')}>
      {shown.map((phase) => (
        <LaterPhase key={phase.index} phase={phase} {...plans} />
      ))}
    </Section>
  );
}
