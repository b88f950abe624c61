import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {nativePickerProps} from './pickerValues';

export default function DatePicker({renderBox, renderOpener, ...props}) {
  const open = () =>
    DateTimePickerAndroid.open({...nativePickerProps(props), is24Hour: true});
  return renderBox(renderOpener(open));
}
