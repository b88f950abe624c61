import {useNavigation} from '@react-navigation/native';
import {Section, Text} from '../../components';
import {useRecord} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';

/** The therapist's reflection on an activity, for the activity's page. */
export default function ReflectionSection({activityId}) {
  const {t} = useTranslation('learning');
  const navigation = useNavigation();
  const reflection = useRecord('activityReflection', activityId)?.reflection;
  return (
    <Section
      title={t('reflection.title')}
      action={{
        title: t(reflection ? 'edit' : 'reflection.write'),
        label: t(reflection ? 'reflection.editLabel' : 'reflection.writeLabel'),
        onPress: () => navigation.navigate('Reflection', {activityId}),
      }}
    >
      <Text selectable tone={reflection ? undefined : 'muted'}>
        {reflection || t('reflection.prompt')}
      </Text>
    </Section>
  );
}
