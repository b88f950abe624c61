import isEqual from 'lodash/isEqual';
import {useController} from 'react-hook-form';
import {isStillToCome} from '#domain/follow-ups/booking.js';
import {Chip} from '../../../components';
import {useAccount, useRecord} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {nowInstant} from '../../../utils/clock';
import {NO_NEXT} from './noteForm';

const NEXT_WORKING_DAY = {choice: 1};

export default function NoAnswerToggle({form, patientId, offersRetry}) {
  const {t} = useTranslation('followUps');
  const {field} = useController({control: form.control, name: 'outcome'});
  const booking = useRecord('followUpState', patientId);
  const {timeZone} = useAccount();
  const isOn = field.value === 'no-answer';

  function toggle() {
    field.onChange(isOn ? 'reached' : 'no-answer');
    form.clearErrors('findings');
    if (!offersRetry) return;
    const {next} = form.getValues();
    // A booking that is still to come is neither done early nor replaced by a retry.
    if (booking && isStillToCome(booking, {now: nowInstant(), timeZone})) {
      if (!isOn && isEqual(next, NO_NEXT)) form.setValue('next', null);
      return;
    }
    // The retry is taken back if the tap was a slip.
    if (!isOn && !next) form.setValue('next', NEXT_WORKING_DAY);
    if (isOn && isEqual(next, NEXT_WORKING_DAY)) form.setValue('next', null);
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
