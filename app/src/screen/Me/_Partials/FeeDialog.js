import {z} from 'zod';
import {moneyText, typedMoney} from '#domain/money.js';
import {
  Button,
  Dialog,
  NumberField,
  SubmitButton,
  useSchemaForm,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import usePreferences from './usePreferences';

export default function FeeDialog({onClose}) {
  const {t} = useTranslation('account');
  const {account, change} = usePreferences();
  const {consultationFee, currency} = account;
  const form = useSchemaForm(
    z.object({consultationFee: typedMoney(currency)}),
    {
      consultationFee: moneyText(consultationFee, currency),
    },
  );
  const save = async (values) => {
    await change(t('fee.title'), values);
    onClose();
  };
  return (
    <Dialog
      title={t('fee.title')}
      message={t('fee.message')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} title={t('save')} onSubmit={save} />
          <Button variant="text" title={t('cancel')} onPress={onClose} />
        </>
      }
    >
      <NumberField
        decimal
        control={form.control}
        name="consultationFee"
        label={t('fee.amount')}
        unit={currency}
      />
    </Dialog>
  );
}
