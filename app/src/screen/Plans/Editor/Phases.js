import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {MOST_PHASES, WEEKS} from '#domain/plans/limits.js';
import {withoutPhase} from '#domain/plans/phase-edits.js';
import {layout} from '../../../assets/styles';
import {
  Button,
  FieldError,
  Icon,
  Row,
  Section,
  Text,
  TextField,
  useConfirm,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import PhaseTabs from '../_Partials/PhaseTabs';
import {useEditor} from './EditorContext';
import {FieldRow, PlanField, WeeksField, widths} from './PlanField';
import {typedWeeksOf} from './values';

function Length() {
  const {t} = useTranslation('plans');
  const {control} = useEditor().form;
  const count = useWatch({control, name: 'phases', compute: typedWeeksOf});
  const [, most] = WEEKS;
  return (
    <View style={layout.fill}>
      {count > most ? (
        <FieldError message={t('phases.tooLong', {count, most})} />
      ) : (
        <Text variant="caption" tone="muted">
          {t('phases.inAll', {count})}
        </Text>
      )}
    </View>
  );
}

function useRemoval(phase, remove) {
  const {t} = useTranslation('plans');
  const {form} = useEditor();
  const confirm = useConfirm();
  return async () => {
    const plan = form.getValues();
    const count = plan.items.length - withoutPhase(plan, phase).items.length;
    const isSure = await confirm({
      title: t('phases.removeTitle', {number: phase + 1}),
      message: t(count > 0 ? 'phases.removeItems' : 'phases.removeAdvice', {
        count,
      }),
      confirmTitle: t('remove'),
      destructive: true,
    });
    if (isSure) remove();
  };
}

function PhaseFields({phase, onRemove}) {
  const {t} = useTranslation('plans');
  const askToRemove = useRemoval(phase, onRemove);
  const path = `phases.${phase}`;
  return (
    <View style={[layout.padded, layout.stack]}>
      <FieldRow>
        <PlanField
          as={TextField}
          name={`${path}.title`}
          label={t('phases.name')}
          style={widths.twoThirds}
        />
        <WeeksField name={`${path}.weeks`} />
      </FieldRow>
      <PlanField
        as={TextField}
        name={`${path}.advice`}
        placeholder={t('phases.adviceHint')}
        multiline
        optional
      />
      <View style={layout.row}>
        <Length />
        <Button
          compact
          variant="text"
          tone="muted"
          title={t('phases.remove')}
          onPress={askToRemove}
        />
      </View>
    </View>
  );
}

function PhaseSummary({phase, onPress}) {
  const {t} = useTranslation('plans');
  const {control} = useEditor().form;
  const {title, weeks, advice} =
    useWatch({control, name: `phases.${phase}`}) ?? {};
  return (
    <Row
      title={title}
      value={t('weeks', {count: typedWeeksOf([{weeks}])})}
      right={<Icon name="pencil-outline" tone="info" />}
      chevron={false}
      ruled={false}
      aria-expanded={false}
      onPress={onPress}
    >
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {advice || t('phases.noAdvice')}
      </Text>
    </Row>
  );
}

/** The chosen phase's name, length and advice, in a line until it is opened. A simple plan draws nothing. */
function Phases({phases, phase, isPhaseOpen, actions}) {
  const {t} = useTranslation('plans');
  if (phases.length === 0) return null;
  const key = phases[phase].fieldKey;
  const add = {
    title: t('phases.add'),
    disabled: phases.length >= MOST_PHASES,
    onPress: actions.addPhase,
  };
  return (
    <Section flush title={t('phases.title')} action={add}>
      <PhaseTabs
        count={phases.length}
        value={phase}
        onChange={actions.showPhase}
      />
      {isPhaseOpen ? (
        <PhaseFields key={key} phase={phase} onRemove={actions.removePhase} />
      ) : (
        <PhaseSummary key={key} phase={phase} onPress={actions.openPhase} />
      )}
    </Section>
  );
}

export default memo(Phases);
