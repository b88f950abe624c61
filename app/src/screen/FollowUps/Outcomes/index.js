import {useMemo} from 'react';
import {View} from 'react-native';
import {byMeasure} from '#domain/measures/series.js';
import {layout} from '../../../assets/styles';
import {
  List,
  PatientStrip,
  Row,
  Screen,
  Section,
  Text,
  useActionSheet,
  useToast,
} from '../../../components';
import useFollowUpEdits from '../../../hook/useFollowUpEdits';
import {useTranslation} from '../../../hook/useTranslation';
import withCase from '../../PatientProfile/withCase';
import GoalLine from './GoalLine';
import MeasureChart from './MeasureChart';
import useOutcomes from './useOutcomes';

const STEPS = {
  open: [
    ['met', 'check-circle-outline'],
    ['dropped', 'close-circle-outline'],
  ],
  met: [['open', 'restore']],
  dropped: [['open', 'restore']],
};

function Hint({children}) {
  return (
    <View style={layout.padded}>
      <Text tone="muted">{children}</Text>
    </View>
  );
}

function Goals({navigation, patient, goals}) {
  const {t} = useTranslation('followUps');
  const showActions = useActionSheet();
  const toast = useToast();
  const edits = useFollowUpEdits();
  const openForm = (goalId) =>
    navigation.navigate('GoalForm', {patientId: patient.id, goalId});

  const offerSteps = (goal) =>
    showActions({
      title: goal.text,
      actions: [
        ...STEPS[goal.state].map(([state, icon]) => ({
          title: t(`goal.mark.${state}`),
          icon,
          onPress: () =>
            edits
              .changeGoal(patient, goal, {state})
              .catch(({message}) => toast(message, {tone: 'danger'})),
        })),
        {
          title: t('goal.edit'),
          icon: 'pencil-outline',
          onPress: () => openForm(goal.id),
        },
      ],
    });

  return (
    <Section
      flush
      title={t('goal.title')}
      action={{title: t('goal.add'), onPress: () => openForm()}}
    >
      {goals.length === 0 && <Hint>{t('goal.none')}</Hint>}
      {goals.map((goal) => (
        <Row key={goal.id} onPress={() => offerSteps(goal)}>
          <GoalLine goal={goal} />
        </Row>
      ))}
    </Section>
  );
}

function Outcomes({navigation, patient}) {
  const {t} = useTranslation('followUps');
  const {outcomes, goals, isRead} = useOutcomes(patient.id);
  const measures = useMemo(() => byMeasure(outcomes), [outcomes]);
  const record = () =>
    navigation.navigate('FollowUpForm', {patientId: patient.id}, {pop: true});
  return (
    <Screen
      scroll={false}
      loading={!isRead}
      title={t('outcome.title')}
      pinned={<PatientStrip patient={patient} />}
    >
      <List
        data={measures}
        initialNumToRender={3}
        keyExtractor={([{key}]) => key}
        header={
          <>
            <Goals {...{navigation, patient, goals}} />
            <Section
              title={t('measure.title')}
              action={{title: t('measure.record'), onPress: record}}
            />
          </>
        }
        renderItem={({item}) => (
          <View style={layout.padded}>
            <MeasureChart outcomes={item} />
          </View>
        )}
        empty={<Hint>{t('measure.none')}</Hint>}
      />
    </Screen>
  );
}

export default withCase(Outcomes);
