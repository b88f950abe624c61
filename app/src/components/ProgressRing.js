import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {colors, sizes} from '../assets/styles';
import Text from './Text';

const THICKNESS = 1 / 12;

/** White, for a blue ground. `label` is what is spoken. */
export default function ProgressRing({percent, title, caption, label}) {
  return (
    <View accessible role="img" aria-label={label}>
      <CircularProgress
        size={sizes.ring}
        width={sizes.ring * THICKNESS}
        fill={percent ?? 0}
        rotation={0}
        lineCap="round"
        tintColor={colors.white}
        backgroundColor={colors.lightBlue}
      >
        {() => (
          <>
            <Text maxFontSizeMultiplier={1} variant="title" tone="inverse">
              {title}
            </Text>
            {caption ? (
              <Text maxFontSizeMultiplier={1} variant="label" tone="inverse">
                {caption}
              </Text>
            ) : null}
          </>
        )}
      </CircularProgress>
    </View>
  );
}
