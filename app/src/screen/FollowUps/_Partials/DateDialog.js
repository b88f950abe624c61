import {z} from 'zod';
import {calendarDate} from '#domain/fields.js';
import {
  asField,
  Button,
  DateField,
  Dialog,
  SubmitButton,
  useSchemaForm,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDate} from '../../../utils/format';
import DateChoices from './DateChoices';

const ChoicesField = asField(DateChoices);

/** Asks for one date from `min` on. `gaps` adds one-tap choices counted from `min`. */
export default function DateDialog({
  title,
  message,
  value,
  min,
  gaps,
  onChoose,
  onClear,
  onClose,
}) {
  const {t} = useTranslation('followUps');
  const date = calendarDate.refine(
    (chosen) => chosen >= min,
    t('dialog.tooEarly', {date: formatDate(min)}),
  );
  const form = useSchemaForm(z.object({date}), {
    date: value && value >= min ? value : null,
  });
  const field = {control: form.control, name: 'date'};

  async function choose(values) {
    await onChoose(values.date);
    onClose();
  }

  function clear() {
    onClear();
    onClose();
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            form={form}
            title={t('dialog.confirm')}
            onSubmit={choose}
          />
          {onClear && (
            <Button
              variant="outline"
              title={t('dialog.clear')}
              onPress={clear}
            />
          )}
          <Button variant="text" title={t('cancel')} onPress={onClose} />
        </>
      }
    >
      {gaps && (
        <ChoicesField
          {...field}
          label={t('dialog.choices')}
          from={min}
          gaps={gaps}
        />
      )}
      <DateField {...field} label={t('dialog.date')} min={min} />
    </Dialog>
  );
}
