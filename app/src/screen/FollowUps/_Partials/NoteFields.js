import {memo, useDeferredValue} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {addDays, daysBetween} from '#domain/calendar.js';
import {CHANNELS, OUTCOMES} from '#domain/follow-ups/schemas.js';
import {ChipsField, DateField, PainField, TextField} from '../../../components';
import MeasurementFields from './MeasurementFields';

const OUTCOME_ICONS = {reached: 'check', 'no-answer': 'phone-missed-outline'};

function NoteFields({form, today, series, isNew}) {
  const {t} = useTranslation('followUps');
  const {control} = form;
  const isReached = useWatch({control, name: 'outcome'}) === 'reached';
  // The fields below the fold are drawn a moment later, so that the form opens at once.
  const hasOpened = useDeferredValue(true, false);

  // No answer offers tomorrow for the retry, and takes the offer back if that was a slip.
  function offerRetry(outcome) {
    const {nextDate} = form.getValues();
    const isOffered = nextDate && daysBetween(today, nextDate) === 1;
    if (outcome === 'no-answer' && !nextDate)
      form.setValue('nextDate', addDays(today, 1));
    if (outcome === 'reached' && isOffered) form.setValue('nextDate', null);
  }

  return (
    <>
      <ChipsField
        control={control}
        name="outcome"
        label={t('fields.outcome')}
        options={OUTCOMES.map((value) => ({
          value,
          label: t(`outcomes.${value}`),
          icon: OUTCOME_ICONS[value],
        }))}
        onChange={isNew ? offerRetry : undefined}
      />
      <TextField
        multiline
        autoFocus={isNew}
        optional={!isReached}
        control={control}
        name="findings"
        label={t('fields.findings')}
      />
      <ChipsField
        control={control}
        name="channel"
        label={t('fields.channel')}
        options={CHANNELS.map((value) => ({
          value,
          label: t(`channels.${value}`),
        }))}
      />
      <DateField
        control={control}
        name="date"
        label={t('fields.date')}
        max={today}
      />
      {isReached && hasOpened && (
        <>
          <PainField
            optional
            control={control}
            name="painScore"
            label={t('fields.painScore')}
          />
          <MeasurementFields form={form} series={series} />
        </>
      )}
    </>
  );
}

export default memo(NoteFields);
