import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {MOST_BYTES, TOO_LARGE} from '#domain/import/limits.js';
import {useToast} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {
  useImportPatientsMutation,
  usePreviewImportMutation,
} from '../../../services/importing';

/**
 * An import from its source to the stored patients. `list` is the server's preview of `source`
 * under `choices`. It has a `code` while it waits for an answer about names or dates.
 */
export default function useImport() {
  const {t} = useTranslation('patients', {keyPrefix: 'import'});
  const navigation = useNavigation();
  const toast = useToast();
  const [preview, {isLoading: isReading}] = usePreviewImportMutation();
  const [importPatients, {isLoading: isStoring}] = useImportPatientsMutation();
  const [{source, choices, asking, list, error}, setJob] = useState({});
  const [pasted, setPasted] = useState('');
  const latest = useRef(null);
  useEffect(
    () => () => {
      source?.release?.();
    },
    [source],
  );

  async function read(asked) {
    latest.current = asked;
    const {data, error: refusal} = await preview(asked);
    if (latest.current !== asked) return;
    if (data || refusal.columns) setJob({...asked, list: data ?? refusal});
    else if (list)
      setJob((job) => ({...job, asking: null, error: refusal.message}));
    else setJob({source: asked.source, error: refusal.message});
  }

  function start(chosen) {
    if (chosen.size > MOST_BYTES) setJob({source: chosen, error: TOO_LARGE});
    else read({source: chosen, choices: {}});
  }

  // A choice shows at once, and is kept when its preview has come.
  function choose(changes) {
    const wanted = {...(asking ?? choices), ...changes};
    setJob((job) => ({...job, asking: wanted}));
    read({source, choices: wanted});
  }

  async function store() {
    const {data, error: refusal} = await importPatients({source, choices});
    if (refusal) {
      setJob((job) => ({...job, error: refusal.message}));
      return;
    }
    toast(t('done', {count: data.items.length}));
    navigation.popToTop();
  }

  return {
    ...{source, list, error, isReading, isStoring},
    ...{pasted, setPasted, start, choose, store},
    choices: asking ?? choices,
    fail: (message) => setJob({error: message}),
    startAgain() {
      latest.current = null;
      setJob({});
    },
  };
}
