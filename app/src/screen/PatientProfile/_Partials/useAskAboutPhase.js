import {applyChange} from '#domain/care/changes.js';
import {returnFromPause, whyNotMadeUp} from '#domain/care/index.js';
import {useConfirm} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay} from '../../../utils/format';
import {openScreen} from '../../../utils/navigationRef';

/** After a `change` of pauses that brings the patient back to a later phase, lets the therapist decide. */
export default function useAskAboutPhase(patient, today) {
  const {t} = useTranslation('patients', {keyPrefix: 'pause.laterPhase'});
  const confirm = useConfirm();
  return async (change) => {
    const care = applyChange(patient, change, today);
    const found = returnFromPause(care, change.from ?? today, today);
    if (!found) return;
    const {date, left, phase} = found;
    const obstacle = whyNotMadeUp(care, found, today);
    const consequence = t('consequence', {
      day: formatDay(date),
      left,
      phase,
      rises: phase.rises.join(', '),
      context: phase.rises.length > 0 ? 'rises' : undefined,
    });
    const isToBeChanged = await confirm({
      title: t('question'),
      message: obstacle
        ? `${consequence}\n\n${t(`obstacles.${obstacle}`)}`
        : consequence,
      confirmTitle: obstacle ? t('seePlan') : t('keep', left),
      cancelTitle: t('goOn', {number: phase.number}),
    });
    if (!isToBeChanged) return;
    const plan = {patientId: patient.id, planId: phase.planId};
    if (obstacle) openScreen('PlanDetail', plan);
    else openScreen('PhaseReview', {...plan, step: 'return', backOn: date});
  };
}
