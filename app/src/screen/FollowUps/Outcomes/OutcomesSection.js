import {useNavigation} from '@react-navigation/native';
import {Section} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import OutcomesSummary from './OutcomesSummary';

/** The summary under its own heading. It takes the summary's props. */
export default function OutcomesSection({patientId, ...summary}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  return (
    <Section
      flush
      title={t('outcome.title')}
      action={{
        title: t('goal.add'),
        onPress: () => navigation.navigate('GoalForm', {patientId}),
      }}
    >
      <OutcomesSummary patientId={patientId} {...summary} />
    </Section>
  );
}
