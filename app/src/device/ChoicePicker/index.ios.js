import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {pickerProps} from './pickerProps';

/** The wheel is tall, so it stays folded under its field until it is asked for. */
export default function ChoicePicker({renderBox, renderOpener, ...props}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {renderBox(renderOpener(() => setOpen(!isOpen), isOpen))}
      {isOpen && <Picker {...pickerProps(props)} />}
    </>
  );
}
