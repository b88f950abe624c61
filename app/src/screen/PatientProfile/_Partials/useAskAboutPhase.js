import {applyChange} from '#domain/care/changes.js';
import {returnToLaterPhase} from '#domain/care/index.js';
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
    const found = returnToLaterPhase(care, today);
    if (!found) return;
    const {date, left, phase} = found;
    const isKept = await confirm({
      title: t('question'),
      message: t('consequence', {
        day: formatDay(date),
        left,
        phase,
        rises: phase.rises.join(', '),
        context: phase.rises.length > 0 ? 'rises' : undefined,
      }),
      confirmTitle: t('keep', left),
      cancelTitle: t('goOn', {number: phase.number}),
    });
    if (!isKept) return;
    const {planId} = phase;
    openScreen('PhaseReview', {patientId: patient.id, planId, step: 'return'});
  };
}
