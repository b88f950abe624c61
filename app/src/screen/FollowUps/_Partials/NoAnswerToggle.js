import {useController} from 'react-hook-form';
import {addDays} from '#domain/calendar.js';
import {Chip} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

export default function NoAnswerToggle({form, today, offersRetry}) {
  const {t} = useTranslation('followUps');
  const {field} = useController({control: form.control, name: 'outcome'});
  const isOn = field.value === 'no-answer';

  function toggle() {
    field.onChange(isOn ? 'reached' : 'no-answer');
    form.clearErrors('findings');
    if (!offersRetry) return;
    // Tomorrow is offered for the retry, and taken back if the tap was a slip.
    const tomorrow = addDays(today, 1);
    const {nextDate} = form.getValues();
    if (!isOn && !nextDate) form.setValue('nextDate', tomorrow);
    if (isOn && nextDate === tomorrow) form.setValue('nextDate', null);
  }

  return (
    <Chip
      role="checkbox"
      aria-checked={isOn}
      selected={isOn}
      icon="phone-missed-outline"
      title={t('outcomes.no-answer')}
      onPress={toggle}
    />
  );
}
