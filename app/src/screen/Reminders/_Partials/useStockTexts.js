import {useTranslation} from 'react-i18next';
import {useAccount, useRecord} from '../../../hook/data';

export default function useStockTexts() {
  const {t} = useTranslation('reminders');
  const own = useRecord('stockTexts', useAccount().id);
  return own?.texts ?? t('stock.defaults', {returnObjects: true});
}
