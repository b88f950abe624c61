import {useCallback} from 'react';
import {useStartConsultationMutation} from '../services/consultations';

/** Resolves to the id of the open consultation, starting a free one if need be. */
export default function useOpenConsultation() {
  const [start] = useStartConsultationMutation();
  return useCallback(
    async (patientId, latest) =>
      latest?.status === 'open'
        ? latest.id
        : (await start(patientId).unwrap()).id,
    [start],
  );
}
