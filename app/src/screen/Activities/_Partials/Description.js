import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Avatar, Fact, Row, Section, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

// Reviewers often type a bullet of their own.
const pointsOf = (text) =>
  text
    .split('\n')
    .map((line) => line.trim().replace(/^[-*•]\s+/, ''))
    .filter(Boolean);

function Objectives({text}) {
  const {t} = useTranslation('activities');
  return (
    <View style={layout.tight}>
      <Text heading={3} variant="strong">
        {t('detail.objectives')}
      </Text>
      {pointsOf(text).map((point, index) => (
        <View key={index} style={layout.columns}>
          <Text aria-hidden tone="info">
            •
          </Text>
          <Text selectable style={layout.fill}>
            {point}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** What the activity is about, and who runs it. */
export default function Description({activity}) {
  const {t} = useTranslation('activities');
  const navigation = useNavigation();
  const {description, objectives, organiser, contact, accreditationNo, host} =
    activity;
  return (
    <>
      {description || objectives ? (
        <Section title={t('detail.about')}>
          {description ? <Text selectable>{description}</Text> : null}
          {objectives ? <Objectives text={objectives} /> : null}
        </Section>
      ) : null}
      {organiser || contact || accreditationNo ? (
        <Section title={t('detail.organiser')}>
          {organiser ? <Text selectable>{organiser}</Text> : null}
          <Fact label={t('detail.contact')} value={contact} />
          <Fact label={t('detail.accreditation')} value={accreditationNo} />
        </Section>
      ) : null}
      {host && (
        <Section flush title={t('detail.host')}>
          <Row
            left={<Avatar name={host.name} />}
            title={host.name}
            subtitle={host.title}
            ruled={false}
            onPress={() =>
              navigation.navigate('ExpertDetail', {expertId: host.id})
            }
          />
        </Section>
      )}
    </>
  );
}
