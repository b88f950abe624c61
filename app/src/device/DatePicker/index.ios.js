import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {colors} from '../../assets/styles';
import {nativePickerProps, startingText} from './pickerValues';

/** Opens under its field, so that it also works inside a dialog. */
export default function DatePicker({renderBox, renderOpener, ...props}) {
  const [isOpen, setOpen] = useState(false);
  const toggle = () => {
    // The picker reports only changes, so what it first shows has to count as chosen.
    if (!isOpen && !props.value) props.onChange(startingText(props));
    setOpen(!isOpen);
  };
  return (
    <>
      {renderBox(renderOpener(toggle, isOpen))}
      {isOpen && (
        <DateTimePicker
          {...nativePickerProps(props)}
          display={props.mode === 'time' ? 'spinner' : 'inline'}
          accentColor={colors.primary}
        />
      )}
    </>
  );
}
