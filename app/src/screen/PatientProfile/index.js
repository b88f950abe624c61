import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles';
import {Button, Screen, useActionSheet} from '../../components';
import {useRefresh} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import AlertsSection from '../Progress/AlertsSection';
import CommentsSection from '../Progress/CommentsSection';
import Cautions from './_Partials/Cautions';
import Chapters from './_Partials/Chapters';
import Hero from './_Partials/Hero';
import Standing from './_Partials/Standing';
import useProfileActions from './_Partials/useProfileActions';
import withCase from './withCase';

function PatientProfile(thisCase) {
  const {t} = useTranslation('patients');
  const {patient} = thisCase;
  const {onRefresh} = useRefresh();
  const showActions = useActionSheet();
  const {actions, main, inSheet} = useProfileActions(thisCase);
  const scrollRef = useRef(null);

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
      scrollRef={scrollRef}
    >
      <Chapters patient={patient} scrollRef={scrollRef}>
        <Hero {...thisCase} />
        <View style={styles.notices}>
          <Cautions {...thisCase} actions={actions} />
          <AlertsSection patientId={patient.id} />
          <CommentsSection patient={patient} />
          <Standing {...thisCase} actions={actions} />
        </View>
      </Chapters>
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
