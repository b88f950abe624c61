import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {nextMilestone} from '#domain/patients/plan-milestone.js';
import {layout, sizes, space} from '../../../assets/styles';
import {Icon, Section, Tappable, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay} from '../../../utils/format';
import NextFollowUp from '../../FollowUps/NextFollowUp';

const ICONS = {
  start: 'play-circle-outline',
  phase: 'stairs-up',
  end: 'flag-checkered',
  ended: 'flag-checkered',
};

function Milestone({patientId, kind, date, planId, phase}) {
  const {t} = useTranslation('patients', {keyPrefix: 'next'});
  const navigation = useNavigation();
  return (
    <Tappable
      onPress={() =>
        navigation.navigate('PlanDetail', {
          patientId,
          planId,
          phase: phase?.index,
        })
      }
      style={[layout.row, styles.milestone]}
    >
      <Icon name={ICONS[kind]} tone="info" size={sizes.iconSmall} />
      <Text variant="caption" style={layout.fill}>
        {t(kind, {
          number: phase?.number,
          title: phase?.title,
          date: formatDay(date),
        })}
      </Text>
      <Icon name="chevron-right" tone="muted" />
    </Tappable>
  );
}

/** The next follow-up, and the plan's next turn. */
export default function Next({patient, today}) {
  const {t} = useTranslation('patients', {keyPrefix: 'next'});
  if (patient.deceased) return null;
  const milestone = !patient.dischargedAt && nextMilestone(patient.care, today);
  return (
    <Section flush title={t('title')}>
      <View style={!milestone && styles.alone}>
        <NextFollowUp patient={patient} />
      </View>
      {milestone && <Milestone patientId={patient.id} {...milestone} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  milestone: {
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  alone: {paddingBottom: space.sm},
});
