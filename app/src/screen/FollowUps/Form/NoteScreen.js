import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../assets/styles';
import {PainField, Screen} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import ContactLine from './ContactLine';
import Findings from './Findings';
import Measures from './Measures';
import NextDateBar from './NextDateBar';
import useFooterHasRoom from './useFooterHasRoom';

function Results({control, measured, goals}) {
  const {t} = useTranslation('followUps');
  if (useWatch({control, name: 'outcome'}) !== 'reached') return null;
  return (
    <>
      <PainField
        control={control}
        name="painScore"
        label={t('fields.painScore')}
      />
      <Measures {...{control, measured, goals}} />
    </>
  );
}

/**
 * A note's fields. The next date sits by the buttons, in reach while the keyboard is
 * open. `amending` is the saved follow-up that the form corrects.
 */
export default function NoteScreen({
  form,
  patient,
  followUps,
  measured,
  goals,
  today,
  quickDates,
  amending,
  above,
  buttons,
  children,
  ...screen
}) {
  const {control} = form;
  const isInFooter = useFooterHasRoom();
  const nextDate = (
    <NextDateBar
      {...{control, patient, followUps, today, quickDates, amending}}
    />
  );
  return (
    <Screen
      {...screen}
      footer={
        <>
          {isInFooter && nextDate}
          {buttons}
        </>
      }
    >
      <View style={styles.page}>
        {above}
        <Findings
          {...{form, followUps}}
          patientId={patient.id}
          isNew={!amending}
        />
        {!isInFooter && nextDate}
        <Results {...{control, measured, goals}} />
        <ContactLine control={control} today={today} />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm},
});
