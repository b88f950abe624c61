import {Input} from '@rneui/base';
import {StyleSheet} from 'react-native';
import {colors, inputs} from '../assets/styles';

// FieldFrame shows errors, for every kind of field alike.
const NoError = () => null;

/** The box of a text field, with `left` and `right` inside it. */
export default function InputLine({left, right, boxStyle, style, ...props}) {
  return (
    <Input
      ErrorComponent={NoError}
      placeholderTextColor={colors.placeholder}
      containerStyle={styles.whole}
      inputContainerStyle={[inputs.box, boxStyle]}
      inputStyle={[inputs.text, style]}
      leftIcon={left}
      leftIconContainerStyle={styles.side}
      rightIcon={right}
      rightIconContainerStyle={styles.side}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  whole: {paddingHorizontal: 0},
  side: {
    flexDirection: 'row',
    height: 'auto',
    marginVertical: 0,
    paddingRight: 0,
  },
});
