import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {inputs, sizes, space} from '../../assets/styles';
import InputLine from '../InputLine';
import Text from '../Text';
import FieldFrame from './FieldFrame';

export default function TextBox({
  label,
  optional,
  hint,
  error,
  unit,
  right,
  short,
  value,
  onChange,
  onFocus,
  onBlur,
  inputRef,
  style,
  ...props
}) {
  const [isFocused, setFocused] = useState(false);
  const trailing = unit ? (
    <>
      <Text tone="muted" style={styles.unit}>
        {unit}
      </Text>
      {right}
    </>
  ) : (
    right
  );
  return (
    <FieldFrame {...{label, optional, hint, error, style}}>
      <InputLine
        boxStyle={[
          error && inputs.invalid,
          isFocused && (error ? inputs.focusedInvalid : inputs.focused),
        ]}
        right={trailing}
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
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
        style={props.multiline && [styles.multiline, short && styles.short]}
        {...props}
      />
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
  short: {minHeight: sizes.dateBlock + space.inset},
  unit: {paddingRight: space.sm},
});
