import {useFieldArray} from 'react-hook-form';
import {z} from 'zod';
import {LONGEST_REMINDER, MOST_STOCK_TEXTS} from '#domain/reminders/schemas.js';
import {text} from '#domain/fields.js';
import {
  Button,
  IconButton,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '../../components';
import {useAccount, useQueueEdit} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import useStockTexts from './_Partials/useStockTexts';

// A blank line is dropped on saving, not refused.
const schema = z.object({
  lines: z.array(z.object({words: text(LONGEST_REMINDER)})),
});

export default function StockTexts({navigation}) {
  const {t} = useTranslation('reminders');
  const {id} = useAccount();
  const queueEdit = useQueueEdit();
  const form = useSchemaForm(schema, {
    lines: useStockTexts().map((words) => ({words})),
  });
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  useLeaveGuard(form);

  async function save({lines}) {
    const texts = [...new Set(lines.map(({words}) => words).filter(Boolean))];
    await queueEdit({
      label: t('stock.title'),
      method: 'PUT',
      path: '/me/stock-texts',
      body: {texts},
      shows: [{kind: 'stockTexts', id, create: {id}, set: {texts}}],
    });
    navigation.goBack();
  }

  return (
    <Screen
      padded
      title={t('stock.title')}
      footer={<SubmitButton form={form} title={t('save')} onSubmit={save} />}
    >
      <Text tone="muted">{t('stock.intro')}</Text>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          multiline
          control={form.control}
          name={`lines.${index}.words`}
          label={t('stock.label', {number: index + 1})}
          right={
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t('stock.remove', {number: index + 1})}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MOST_STOCK_TEXTS && (
        <Button
          variant="outline"
          icon="plus"
          title={t('stock.add')}
          onPress={() => append({words: ''})}
        />
      )}
    </Screen>
  );
}
