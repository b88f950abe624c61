import {Picker} from '@react-native-picker/picker';

/** A browser's list reports text only, so choices go by their position. */
export function pickerProps({label, options, value, onChange}) {
  const position = options.findIndex((option) => option.value === value);
  return {
    accessibilityLabel: label,
    selectedValue: String(options[Math.max(position, 0)].value ?? ''),
    onValueChange: (_text, index) => onChange(options[index].value),
    children: options.map((option) => (
      <Picker.Item
        key={option.value}
        label={option.label}
        value={String(option.value ?? '')}
      />
    )),
  };
}
