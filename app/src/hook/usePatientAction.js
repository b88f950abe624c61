import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useConfirm, useToast} from '../components';
import {actOnPatient} from '../services/patients';
import {changedWords} from '../utils/careWords';
import {useTranslation} from './useTranslation';

/**
 * One of the server's actions on a patient, with its words from `actions.<action>`.
 * `run` tells the therapist how it went.
 */
export default function usePatientAction(
  patient,
  action,
  {asksFirst, destructive, context, changesSchedule, onDone} = {},
) {
  const {t} = useTranslation('patients', {keyPrefix: `actions.${action}`});
  const confirm = useConfirm();
  const toast = useToast();
  const dispatch = useDispatch();
  const [loading, setLoading] = useState(false);

  async function run(body) {
    const {id: patientId, name} = patient;
    const ask = () =>
      confirm({
        title: t('question', {name, context}),
        message: t('consequence', {name, context}),
        confirmTitle: t('title', {context}),
        destructive,
      });
    if (asksFirst && !(await ask())) return;
    setLoading(true);
    const {error} = await dispatch(actOnPatient({patientId, action, body}));
    setLoading(false);
    if (error) {
      const message = Object.values(error.fields ?? {})[0] ?? error.message;
      return toast(message, {tone: 'danger'});
    }
    const done = t('done', {context});
    toast(changesSchedule ? changedWords(done, patient) : done);
    onDone?.();
  }

  return {title: t('title', {context}), run, loading};
}
