import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles';
import {Button, Screen, useActionSheet} from '../../components';
import {useRefresh} from '../../hook/data';
import FollowUpSection from '../FollowUps/FollowUpSection';
import RecentHistorySection from '../History/RecentHistorySection';
import PlanSection from '../Plans/PlanSection';
import AlertsSection from '../Progress/AlertsSection';
import ProgressSection from '../Progress/ProgressSection';
import Cautions from './_Partials/Cautions';
import Details from './_Partials/Details';
import Hero from './_Partials/Hero';
import Photos from './_Partials/Photos';
import Standing from './_Partials/Standing';
import useProfileActions from './_Partials/useProfileActions';
import withCase from './withCase';

function PatientProfile(thisCase) {
  const {t} = useTranslation('patients');
  const {patient} = thisCase;
  const {onRefresh} = useRefresh();
  const showActions = useActionSheet();
  const {actions, main, inSheet} = useProfileActions(thisCase);
  const patientId = patient.id;

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        icon="dots-horizontal"
        style={styles.more}
        title={t('profile.actions')}
        onPress={() => showActions({title: patient.name, actions: inSheet})}
      />
      <Button {...main} icon={undefined} style={styles.main} />
    </View>
  );

  return (
    <Screen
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
      <Cautions {...thisCase} actions={actions} />
      <AlertsSection patientId={patientId} />
      <Standing {...thisCase} actions={actions} />
      <ProgressSection patientId={patientId} />
      <PlanSection patientId={patientId} />
      <FollowUpSection patientId={patientId} />
      <Details patient={patient} />
      <Photos patient={patient} />
      <RecentHistorySection patientId={patientId} />
    </Screen>
  );
}

export default withCase(PatientProfile);

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  more: {flexGrow: 1},
  main: {flexGrow: 4, maxWidth: '100%'},
});
