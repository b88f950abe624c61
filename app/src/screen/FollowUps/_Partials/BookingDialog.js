import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {calendarDate} from '#domain/fields.js';
import {NO_DETAILS} from '#domain/follow-ups/blank-state.js';
import {detailsOf} from '#domain/follow-ups/booking.js';
import {bookingDetails, CHANNELS} from '#domain/follow-ups/schemas.js';
import {layout} from '../../../assets/styles';
import {
  Banner,
  Button,
  DateField,
  Dialog,
  SelectField,
  SubmitButton,
  SwitchField,
  TextField,
  TimeField,
  useSchemaForm,
} from '../../../components';
import {useAccount} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDate} from '../../../utils/format';
import Clashes from './Clashes';
import DateChoices from './DateChoices';
import useQuickDates from './useQuickDates';

function Details({control, patient, booking}) {
  const {t} = useTranslation('followUps');
  const sites = [
    ...new Set([...(useAccount().sites ?? []), booking?.site]),
  ].filter(Boolean);
  return (
    <>
      <TimeField
        optional
        control={control}
        name="time"
        label={t('booking.time')}
      />
      <Clashes control={control} patientId={patient.id} />
      <SelectField
        optional
        control={control}
        name="channel"
        label={t('fields.channel')}
        options={CHANNELS.map((value) => ({
          value,
          label: t(`channels.${value}`),
        }))}
      />
      {sites.length > 0 && (
        <SelectField
          optional
          control={control}
          name="site"
          label={t('booking.site')}
          options={sites.map((site) => ({value: site, label: site}))}
        />
      )}
      <TextField
        optional
        control={control}
        name="purpose"
        label={t('booking.purpose')}
      />
      {patient.linkedAppUserId && (
        <SwitchField
          control={control}
          name="remindPatient"
          label={t('booking.remindPatient')}
        />
      )}
    </>
  );
}

function QuickDays({form, patient, from, choices}) {
  const {t} = useTranslation('followUps');
  const nextDate = useWatch({control: form.control, name: 'nextDate'});
  // Two choices can fall on one working day.
  const [tapped, setTapped] = useState(null);
  return (
    <DateChoices
      label={t('booking.choices')}
      {...{from, choices}}
      quickDates={useQuickDates(patient)}
      isChosen={(choice, date) => choice === tapped && date === nextDate}
      onChoose={(choice, date) => {
        setTapped(choice);
        form.setValue('nextDate', date, {shouldValidate: true});
      }}
    />
  );
}

/** Asks for a booking from `min` on. `choices` adds quick dates, and `dayOnly` leaves out the details. */
export default function BookingDialog({
  title,
  patient,
  booking,
  min,
  choices,
  dayOnly,
  warning,
  onChoose,
  onClear,
  onClose,
}) {
  const {t} = useTranslation('followUps');
  const schema = useMemo(() => {
    const nextDate = calendarDate.refine(
      (chosen) => chosen >= min,
      t('booking.tooEarly', {date: formatDate(min)}),
    );
    return z.object({nextDate, ...(!dayOnly && bookingDetails)});
  }, [min, dayOnly, t]);
  const form = useSchemaForm(schema, {
    nextDate: booking?.nextDate >= min ? booking.nextDate : null,
    ...NO_DETAILS,
    ...detailsOf(booking),
  });

  async function choose(values) {
    await onChoose(values);
    onClose();
  }

  function clear() {
    onClear();
    onClose();
  }

  return (
    <Dialog
      title={title}
      message={patient.name}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            form={form}
            title={t('booking.confirm')}
            onSubmit={choose}
          />
          {onClear && (
            <Button
              variant="outline"
              title={t('booking.clear')}
              onPress={clear}
            />
          )}
          <Button variant="text" title={t('cancel')} onPress={onClose} />
        </>
      }
    >
      <View style={layout.stack}>
        {warning && <Banner tone="warning" message={warning} />}
        {choices && <QuickDays {...{form, patient, choices}} from={min} />}
        <DateField
          control={form.control}
          name="nextDate"
          label={t('booking.date')}
          min={min}
        />
        {!dayOnly && <Details control={form.control} {...{patient, booking}} />}
      </View>
    </Dialog>
  );
}
