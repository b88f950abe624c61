import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../../../assets/styles';
import {
  BarText,
  Icon,
  NamesakeNote,
  Tappable,
  Text,
} from '../../../components/basics';

/** One of today's bookings: a date card, with its time in the blue block. */
function TodayCard({patient, state: {time, purpose}}) {
  const navigation = useNavigation();
  const about = purpose || patient.diagnosis;
  return (
    <Tappable
      onPress={() =>
        navigation.navigate('FollowUpForm', {patientId: patient.id})
      }
      style={styles.card}
    >
      <BarText>
        <View style={[layout.centered, layout.onBlue, styles.block]}>
          {time ? (
            <Text variant="label" tone="inverse">
              {time}
            </Text>
          ) : (
            <Icon name="calendar-today-outline" tone="inverse" />
          )}
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {patient.name}
          </Text>
          <NamesakeNote patient={patient} />
          {about ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {about}
            </Text>
          ) : null}
        </View>
      </BarText>
    </Tappable>
  );
}

export default memo(TodayCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    maxWidth: sizes.ring * 2,
    borderWidth: sizes.rule,
    borderColor: colors.rule,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  block: {minWidth: sizes.control, paddingHorizontal: space.xs + space.hair},
  words: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
  },
});
