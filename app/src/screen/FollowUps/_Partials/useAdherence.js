import {adherenceBand, careSummary} from '#domain/care/index.js';
import {useToday} from '../../../hook/data';

const TONES = {good: 'success', low: 'danger'};

export default function useAdherence(patient) {
  const {adherence} = careSummary(patient, useToday(patient.timeZone));
  return {
    ...adherence,
    tone: TONES[adherenceBand(adherence.percent)] ?? 'default',
  };
}
