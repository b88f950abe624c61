import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Picker} from '@react-native-picker/picker';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {PHOTO} from '../../server/testing/people';
import {willPick} from './fakes/imagePicker';

const CONTROLS = /^(button|tab|radio|checkbox|switch|link)$/;

/** The last match is the one on top: in a dialog, or on the newest screen. */
export const control = async (name) =>
  (await screen.findAllByRole(CONTROLS, {name})).at(-1);

export const see = async (text) => (await screen.findAllByText(text)).at(-1);

export const seeNo = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const field = async (label) =>
  (await screen.findAllByLabelText(label)).at(-1);

function passes(check) {
  try {
    check();
    return true;
  } catch {
    return false;
  }
}

/** An event on what was redrawn or disabled since it was found would be lost without a word. */
async function fireOn(find, ...event) {
  const isReady = (target) =>
    passes(() => {
      expect(target).toBeOnTheScreen();
      expect(target).toBeEnabled();
    });
  let target = await find();
  while (!isReady(target)) {
    await waitFor(async () => expect((target = await find())).toBeEnabled());
  }
  // Not fireEvent's own promise: a handler may be waiting for the next tap.
  await act(async () => {
    fireEvent(target, ...event);
  });
}

export const tap = (name) => fireOn(() => control(name), 'press');

export const fill = (label, text) =>
  fireOn(() => field(label), 'changeText', text);

async function pickOnNativePicker(label, picked) {
  if (Platform.OS === 'android') {
    const opening = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(() => {});
    await tap(label);
    return act(async () => opening.mock.lastCall[0].onValueChange({}, picked));
  }
  await tap(label);
  const picker = screen.UNSAFE_root.find(
    ({type}) => type === 'RNDateTimePicker',
  );
  await act(async () =>
    picker.props.onChange({nativeEvent: {timestamp: picked.getTime()}}),
  );
  return tap(label);
}

export const pickDate = (label, date) =>
  pickOnNativePicker(label, new Date(`${date}T12:00`));

export const pickTime = (label, time) =>
  pickOnNativePicker(label, new Date(`2001-01-15T${time}`));

export async function pickOption(label, optionLabel) {
  if (Platform.OS === 'ios') await tap(label);
  const {props} = screen
    .UNSAFE_getAllByType(Picker)
    .findLast((picker) => picker.props.accessibilityLabel === label);
  const index = props.children.findIndex(
    (item) => item.props.label === optionLabel,
  );
  await act(async () =>
    props.onValueChange(props.children[index].props.value, index),
  );
  if (Platform.OS === 'ios') await tap(label);
}

/** Answers the open "Add a photo" sheet with a small picture from the library. */
export async function pickPhoto(bytes = PHOTO) {
  willPick(launchImageLibrary, bytes, 'image/png');
  await tap('Choose from library');
}
