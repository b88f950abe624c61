import {Badge} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

const TONES = {active: 'success', waiting: 'warning', refused: 'danger'};

export default function StatusBadge({status}) {
  const {t} = useTranslation('plans');
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}
