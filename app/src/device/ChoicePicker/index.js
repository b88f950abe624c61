import {Picker} from '@react-native-picker/picker';
import {inputs} from '../../assets/styles';
import {pickerProps} from './pickerProps';

export default function ChoicePicker({renderBox, ...props}) {
  return renderBox(
    <Picker
      {...pickerProps(props)}
      mode="dropdown"
      style={[inputs.text, inputs.bare]}
    />,
  );
}
