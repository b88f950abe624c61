import {unstable_createElement as createElement} from 'react-native';
import {inputs} from '../../assets/styles';

export default function DatePicker(props) {
  const {mode, label, value, min, max, onChange, renderBox} = props;
  return renderBox(
    createElement('input', {
      type: mode,
      'aria-label': label,
      value: value ?? '',
      min,
      max,
      onChange: (event) => onChange(event.target.value),
      style: [inputs.text, inputs.bare, {boxSizing: 'border-box'}],
    }),
  );
}
