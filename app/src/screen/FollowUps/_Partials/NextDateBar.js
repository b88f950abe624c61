import {memo, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {afterFollowUp, NO_FOLLOW_UPS} from '#domain/follow-ups/state.js';
import {layout} from '../../../assets/styles';
import {FieldError, IconButton, Text} from '../../../components';
import {useRecord} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay} from '../../../utils/format';
import DateChoices, {NEXT_GAPS, RETRY_GAPS} from './DateChoices';
import DateDialog from './DateDialog';

/** What saving will do to the reminder, so that none is dropped unawares. */
function useConsequence(patientId, note, isNew) {
  const {t} = useTranslation('followUps');
  const state = useRecord('followUpState', patientId) ?? NO_FOLLOW_UPS;
  const result = isNew ? afterFollowUp(state, {id: 'new', ...note}) : note;
  if (result.nextDate !== note.nextDate) {
    return result.nextDate
      ? t('next.stays', {date: formatDay(result.nextDate)})
      : t('next.older');
  }
  if (!note.nextDate) return t('next.none');
  return t(`next.${note.outcome}`, {date: formatDay(note.nextDate)});
}

function Consequence({patientId, note, isNew}) {
  return (
    <Text
      variant="label"
      aria-live="polite"
      tone={note.nextDate ? 'info' : 'default'}
    >
      {useConsequence(patientId, note, isNew)}
    </Text>
  );
}

function NextDateBar({control, patientId, today, isNew}) {
  const {t} = useTranslation('followUps');
  const {field, fieldState} = useController({control, name: 'nextDate'});
  const [typedDate, outcome] = useWatch({control, name: ['date', 'outcome']});
  const [isPicking, setPicking] = useState(false);
  const date = typedDate || today;
  const nextDate = field.value;
  return (
    <View style={layout.tight}>
      <Consequence
        patientId={patientId}
        note={{date, outcome, nextDate}}
        isNew={isNew}
      />
      <View style={[layout.row, layout.tight]}>
        <DateChoices
          label={t('fields.nextDate')}
          from={date}
          gaps={outcome === 'reached' ? NEXT_GAPS : RETRY_GAPS}
          value={nextDate}
          onChange={field.onChange}
          style={layout.fill}
        />
        <IconButton
          icon="calendar-blank-outline"
          label={t('next.pick')}
          onPress={() => setPicking(true)}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      {isPicking && (
        <DateDialog
          title={t('fields.nextDate')}
          value={nextDate}
          min={addDays(date, 1)}
          onChoose={field.onChange}
          onClear={nextDate && (() => field.onChange(null))}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

export default memo(NextDateBar);
