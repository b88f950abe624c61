import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, layout, space} from '../../../assets/styles';
import {Text} from '../../../components';
import {formatDate} from '../../../utils/format';

const LARGEST_SCALE = 1.4;

/** Whose record this is. It is pinned, so its text grows less than the page's. */
export default function PatientStrip({
  patient: {name, birthDate, diagnosis},
  children,
}) {
  const {t} = useTranslation('followUps');
  const details = [
    birthDate && t('born', {date: formatDate(birthDate)}),
    diagnosis,
  ].filter(Boolean);
  return (
    <View style={[layout.row, styles.strip]}>
      <View style={layout.fill}>
        <Text
          variant="subheading"
          numberOfLines={2}
          maxFontSizeMultiplier={LARGEST_SCALE}
        >
          {name}
        </Text>
        {details.length > 0 && (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_SCALE}
          >
            {details.join(' · ')}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.blueTint,
  },
});
