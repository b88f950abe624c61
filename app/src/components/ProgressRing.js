import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {colors, sizes} from '../assets/styles';
import Text from './Text';

const THICKNESS = 1 / 12;

/** White for a blue ground; give it a `color` on a white one. `label` is what is spoken. */
export default function ProgressRing({
  percent,
  title,
  caption,
  label,
  color,
  size = sizes.ring,
}) {
  const tone = color ? 'default' : 'inverse';
  return (
    <View accessible role="img" aria-label={label}>
      <CircularProgress
        size={size}
        width={size * THICKNESS}
        fill={percent ?? 0}
        rotation={0}
        lineCap="round"
        tintColor={color ?? colors.white}
        backgroundColor={color ? colors.band : colors.lightBlue}
      >
        {() => (
          <>
            <Text
              maxFontSizeMultiplier={1}
              variant={size < sizes.thumbnail ? 'label' : 'title'}
              tone={tone}
            >
              {title}
            </Text>
            {caption ? (
              <Text maxFontSizeMultiplier={1} variant="label" tone={tone}>
                {caption}
              </Text>
            ) : null}
          </>
        )}
      </CircularProgress>
    </View>
  );
}
