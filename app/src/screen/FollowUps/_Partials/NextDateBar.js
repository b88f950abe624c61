import {memo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {afterFollowUp, NO_FOLLOW_UPS} from '#domain/follow-ups/state.js';
import {layout} from '../../../assets/styles';
import {asField, FieldError, IconButton, Text} from '../../../components';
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

function NextDate({
  value: nextDate,
  onChange,
  error,
  patientId,
  date,
  outcome,
  isNew,
}) {
  const {t} = useTranslation('followUps');
  const [isPicking, setPicking] = useState(false);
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
          onChange={onChange}
          style={layout.fill}
        />
        <IconButton
          icon="calendar-blank-outline"
          label={t('next.pick')}
          onPress={() => setPicking(true)}
        />
      </View>
      <FieldError message={error} />
      {isPicking && (
        <DateDialog
          title={t('fields.nextDate')}
          value={nextDate}
          min={addDays(date, 1)}
          onChoose={onChange}
          onClear={nextDate && (() => onChange(null))}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const NextDateField = asField(NextDate);

function NextDateBar({control, today, ...props}) {
  const [date, outcome] = useWatch({control, name: ['date', 'outcome']});
  return (
    <NextDateField
      {...props}
      {...{control, outcome}}
      name="nextDate"
      date={date || today}
    />
  );
}

export default memo(NextDateBar);
