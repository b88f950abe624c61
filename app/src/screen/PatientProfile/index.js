import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles';
import {Button, Screen, useActionSheet} from '../../components';
import {useRefresh} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import OutcomesSection from '../FollowUps/Outcomes/OutcomesSection';
import AlertsSection from '../Progress/AlertsSection';
import CommentsSection from '../Progress/CommentsSection';
import PainTrend from '../Progress/PainTrend';
import ProgressSection from '../Progress/ProgressSection';
import Cautions from './_Partials/Cautions';
import Concerns from './_Partials/Concerns';
import Hero from './_Partials/Hero';
import Next from './_Partials/Next';
import Record from './_Partials/Record';
import Standing from './_Partials/Standing';
import useProfileActions from './_Partials/useProfileActions';
import withCase from './withCase';

function PatientProfile(thisCase) {
  const {t} = useTranslation('patients');
  const {patient, today} = thisCase;
  const {onRefresh} = useRefresh();
  const showActions = useActionSheet();
  const {actions, main, sheet} = useProfileActions(thisCase);
  // The first screen is drawn alone, so that the tap is answered at once.
  const hasOpened = useDeferredValue(true, false);

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        icon="dots-horizontal"
        style={styles.more}
        title={t('profile.actions')}
        onPress={() => showActions(sheet)}
      />
      <Button {...main} icon={undefined} style={styles.main} />
    </View>
  );

  return (
    <Screen
      noTyping
      blue
      title={patient.name}
      action={{
        icon: actions.edit.icon,
        label: actions.edit.title,
        onPress: actions.edit.onPress,
      }}
      onRefresh={onRefresh}
      footer={footer}
    >
      <Hero {...thisCase} />
      <View style={styles.notices}>
        <Cautions {...thisCase} actions={actions} />
        <AlertsSection patientId={patient.id} />
        <CommentsSection patient={patient} />
        <Standing {...thisCase} actions={actions} />
        <Concerns patientId={patient.id} />
      </View>
      <OutcomesSection patientId={patient.id} measures={2} goals={1}>
        <PainTrend {...{patient, today}} />
      </OutcomesSection>
      <Next {...{patient, today}} />
      <ProgressSection patientId={patient.id} />
      {hasOpened && <Record patient={patient} />}
    </Screen>
  );
}

export default withCase(PatientProfile);

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  notices: {gap: space.hair},
  more: {flexGrow: 1},
  main: {flexGrow: 4, maxWidth: '100%'},
});
