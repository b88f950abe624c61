import {Banner} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

export default function Contraindications({patient}) {
  const {t} = useTranslation('plans');
  if (!patient.contraindications) return null;
  return (
    <Banner
      tone="danger"
      title={t('review.contraindications')}
      message={patient.contraindications}
    />
  );
}
