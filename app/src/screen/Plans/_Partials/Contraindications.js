import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';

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
