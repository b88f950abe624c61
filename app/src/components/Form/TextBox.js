import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, inputs, sizes, space} from '../../assets/styles';
import Text from '../Text';
import FieldFrame from './FieldFrame';

export default function TextBox({
  label,
  optional,
  hint,
  error,
  unit,
  right,
  value,
  onChange,
  onFocus,
  onBlur,
  inputRef,
  style,
  ...props
}) {
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame {...{label, optional, hint, error, style}}>
      <View
        style={[
          inputs.box,
          error && inputs.invalid,
          isFocused && (error ? inputs.focusedInvalid : inputs.focused),
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={2}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[inputs.text, props.multiline && styles.multiline]}
          {...props}
        />
        {unit ? (
          <Text tone="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {right}
      </View>
    </FieldFrame>
  );
}

/** Keeps the text as typed; the form's schema reads the number out of it. */
export function NumberBox({decimal, ...props}) {
  return (
    <TextBox
      selectTextOnFocus
      inputMode={decimal ? 'decimal' : 'numeric'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: sizes.ring, textAlignVertical: 'top'},
  unit: {paddingRight: space.sm},
});
