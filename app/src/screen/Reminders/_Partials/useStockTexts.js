import {useAccount, useRecord} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

export default function useStockTexts() {
  const {t} = useTranslation('reminders');
  const own = useRecord('stockTexts', useAccount().id);
  return own?.texts ?? t('stock.defaults', {returnObjects: true});
}
