import {useNavigation} from '@react-navigation/native';
import {PHASE_STEPS} from '#domain/plans/copies.js';
import {useTranslation} from '../../../hook/useTranslation';

const ICONS = {
  return: 'backup-restore',
  next: 'skip-next-outline',
  stay: 'calendar-plus',
};

/** The actions that move the active plan's phases, as far as it allows them today. */
export default function usePhaseSteps(plan, heading, today, care) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  if (!plan || heading?.status !== 'active') return [];
  const {patientId, id: planId} = plan;
  return Object.keys(PHASE_STEPS)
    .filter((step) => PHASE_STEPS[step](plan, today, care))
    .map((step) => ({
      title: t(`phases.steps.${step}`),
      icon: ICONS[step],
      onPress: () =>
        navigation.navigate('PhaseReview', {patientId, planId, step}),
    }));
}
