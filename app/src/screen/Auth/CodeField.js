import times from 'lodash/times';
import {withPlainDigits} from '#domain/digits.js';
import {StyleSheet, TextInput, View} from 'react-native';
import {CODE_LENGTH} from '#domain/accounts/schemas.js';
import {colors, inputs, sizes, space} from '../../assets/styles';
import {asField, FieldFrame, Text} from '../../components';

const digitsOf = (typed) =>
  withPlainDigits(typed).replace(/\D/g, '').slice(0, CODE_LENGTH);

/** One unseen input lies over the cells, so that pasting and autofill work. */
function CodeCells({label, error, value, onChange, inputRef}) {
  return (
    <FieldFrame label={label} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {times(CODE_LENGTH, (index) => (
            <View
              key={index}
              style={[
                inputs.box,
                styles.cell,
                error && inputs.invalid,
                index === value.length && inputs.focused,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={inputRef}
          autoFocus
          caretHidden
          aria-label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(typed) => onChange(digitsOf(typed))}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
    </FieldFrame>
  );
}

export default asField(CodeCells);

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', gap: space.sm},
  cell: {flex: 1, justifyContent: 'center', minHeight: sizes.row},
  // iOS sends no touches to a view that is wholly transparent.
  unseen: {opacity: 0.02, color: colors.clear},
});
