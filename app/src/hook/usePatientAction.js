import {useConfirm, useToast} from '../components';
import {useActOnPatientMutation} from '../services/patients';
import {useTranslation} from './useTranslation';

/**
 * One of the server's actions on a patient, with its words from `actions.<action>`.
 * `run` tells the therapist how it went.
 */
export default function usePatientAction(
  patient,
  action,
  {asksFirst, destructive, context} = {},
) {
  const {t} = useTranslation('patients', {keyPrefix: `actions.${action}`});
  const confirm = useConfirm();
  const toast = useToast();
  const [act, {isLoading}] = useActOnPatientMutation();

  async function run(body) {
    const {id: patientId, name} = patient;
    const question = {
      title: t('question', {name}),
      message: t('consequence'),
      confirmTitle: t('title'),
      destructive,
    };
    if (asksFirst && !(await confirm(question))) return;
    const {error} = await act({patientId, action, body});
    if (error)
      toast(Object.values(error.fields ?? {})[0] ?? error.message, {
        tone: 'danger',
      });
    else toast(t('done', {context}));
  }

  return {title: t('title', {context}), run, loading: isLoading};
}
