import {unstable_createElement as createElement} from 'react-native';
import {inputs} from '../../assets/styles';

/** Until it has the focus, the browser's field lies unseen over our wording of the date (page.css). */
export default function DatePicker(props) {
  const {mode, label, value, min, max, onChange, renderBox, renderFace} = props;
  return renderBox(
    renderFace(
      createElement('input', {
        type: mode,
        'aria-label': label,
        value: value ?? '',
        min,
        max,
        onChange: (event) => onChange(event.target.value),
        style: inputs.text,
      }),
    ),
  );
}
