import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {BarText, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

export default function Welcome() {
  const {t} = useTranslation('account');
  return (
    <View style={[layout.onBlue, styles.banner]}>
      <BarText>
        <Text variant="subheading" tone="inverse" style={layout.fill}>
          {t('welcome')}
        </Text>
      </BarText>
      <Svg
        width={sizes.thumbnail}
        height={sizes.thumbnail}
        viewBox="14 14 80 80"
      >
        <Path
          d="M54 20a34 34 0 1 1-34 34M40 55l10 10 19-21"
          fill="none"
          stroke={colors.white}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={30} cy={30} r={5} fill={colors.white} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingBottom: space.lg,
  },
});
