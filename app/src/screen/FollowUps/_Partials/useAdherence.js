import {useCase} from '../../../hook/useCaseload';

const TONES = {good: 'success', low: 'warning'};

export default function useAdherence({id}) {
  // A card can outlast its deleted patient by one render.
  const {summary, band} = useCase(id) ?? {};
  return {percent: null, ...summary?.adherence, tone: TONES[band] ?? 'default'};
}
