import {createContext, useEffect, useMemo, useState} from 'react';
import {useRecords} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

export const RoundContext = createContext(null);

const NO_ROUND = [];

/** Where "Save and next" stands in `params.round`, passing over patients who have been deleted. */
export default function useRound(navigation, params) {
  const {t} = useTranslation('followUps');
  const {patientId} = params;
  // Coming back through the profile replaces the params, but not the round.
  const [kept, keep] = useState(params.round ?? NO_ROUND);
  if (params.round && params.round !== kept) keep(params.round);

  const patients = useRecords('patient');
  const left = useMemo(() => {
    const existing = new Set(kept.length > 0 ? patients.map(({id}) => id) : []);
    return kept.filter((id) => existing.has(id));
  }, [kept, patients]);
  const nextId = left.find((id) => kept.indexOf(id) > kept.indexOf(patientId));
  const place = left.indexOf(patientId) + 1;
  const count = left.length;

  const round = useMemo(
    () => ({
      place,
      count,
      nextId,
      goOn: (notice) =>
        navigation.setParams({patientId: nextId, notice, channel: undefined}),
    }),
    [navigation, place, count, nextId],
  );

  const isGone = kept.includes(patientId) && place === 0;
  useEffect(() => {
    if (isGone && round.nextId) round.goOn(t('form.deleted'));
  }, [isGone, round, t]);
  return round;
}
