import {useNavigation, useNavigationState} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space} from '../assets/styles';
import useIsCramped from '../hook/useIsCramped';
import {useTranslation} from '../hook/useTranslation';
import {formatDate} from '../utils/format';
import CallButton from './CallButton';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const isProfileOf = (id) => (route) =>
  route.name === 'PatientProfile' && route.params.patientId === id;

/** Whose record a screen shows. It leads to the profile, unless Back already does. */
function PatientStrip({patient, callable, onCall}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const isLink = useNavigationState(
    ({routes}) => !routes.some(isProfileOf(patient?.id)),
  );
  if (!patient) return null;
  const {id, name, birthDate, diagnosis} = patient;
  const details = [
    birthDate && t('born', {date: formatDate(birthDate)}),
    !isCramped && diagnosis,
  ].filter(Boolean);
  const Frame = isLink ? Tappable : View;
  const link = isLink && {
    accessibilityHint: t('opensProfile'),
    onPress: () => navigation.push('PatientProfile', {patientId: id}),
  };
  return (
    <View style={[layout.row, styles.strip]}>
      <Frame {...link} style={styles.words}>
        <View style={styles.name}>
          <Text variant="strong" numberOfLines={2} style={styles.nameText}>
            {name}
          </Text>
          {isLink && (
            <Icon name="chevron-right" tone="info" size={sizes.iconSmall} />
          )}
        </View>
        {details.length > 0 && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        )}
      </Frame>
      {callable && (
        <CallButton
          patient={patient}
          variant="outline"
          iconOnly={isCramped}
          onCall={onCall}
        />
      )}
    </View>
  );
}

export default memo(PatientStrip);

const styles = StyleSheet.create({
  strip: {
    paddingVertical: space.xs + space.hair,
    paddingHorizontal: space.md,
    backgroundColor: colors.blueTint,
  },
  words: {flex: 1, justifyContent: 'center'},
  name: {flexDirection: 'row', alignItems: 'center'},
  // Without the minimum, one long word pushes the chevron under the Call button.
  nameText: {flexShrink: 1, minWidth: 0},
});
