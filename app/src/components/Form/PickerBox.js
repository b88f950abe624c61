import {Keyboard, StyleSheet, View} from 'react-native';
import {inputs, layout, space} from '../../assets/styles';
import ChoicePicker from '../../device/ChoicePicker';
import DatePicker from '../../device/DatePicker';
import {useTranslation} from '../../hook/useTranslation';
import {formatAs} from '../../utils/format';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Tappable from '../Tappable';
import Text from '../Text';
import FieldFrame from './FieldFrame';

/** Gives a platform's picker the box, and the button that opens it, of our other fields. */
function PickerBox({
  Picker,
  icon,
  shown,
  clearable,
  optional,
  hint,
  error,
  style,
  ...picker
}) {
  const {t} = useTranslation();
  const {label, value, onChange} = picker;
  const renderBox = (control) => (
    <View style={[inputs.box, error && inputs.invalid]}>
      {control}
      {clearable && value ? (
        <IconButton
          icon="close"
          tone="muted"
          label={t('clear', {label})}
          onPress={() => onChange(null)}
        />
      ) : null}
    </View>
  );
  const face = (
    <>
      <Text tone={shown ? 'default' : 'muted'} style={layout.fill}>
        {shown || t('choose')}
      </Text>
      <Icon name={icon} tone="muted" />
    </>
  );
  const renderFace = (cover) => (
    <View style={layout.fill}>
      <View aria-hidden style={[layout.row, styles.face]}>
        {face}
      </View>
      {cover}
    </View>
  );
  const renderOpener = (open, isOpen) => (
    <Tappable
      label={label}
      aria-valuetext={shown}
      aria-expanded={isOpen}
      onPress={() => {
        Keyboard.dismiss();
        open();
      }}
      style={[layout.row, layout.fill, styles.face]}
    >
      {face}
    </Tappable>
  );
  return (
    <FieldFrame {...{label, optional, hint, error, style}}>
      <Picker {...picker} {...{renderBox, renderOpener, renderFace}} />
    </FieldFrame>
  );
}

export function DateBox(props) {
  return (
    <PickerBox
      Picker={DatePicker}
      mode="date"
      icon="calendar-blank-outline"
      shown={props.value ? formatAs('ddd D MMM YYYY', props.value) : undefined}
      clearable={props.optional}
      {...props}
    />
  );
}

export function TimeBox(props) {
  return (
    <PickerBox
      Picker={DatePicker}
      mode="time"
      icon="clock-outline"
      shown={props.value || undefined}
      clearable={props.optional}
      {...props}
    />
  );
}

export function SelectBox({options, placeholder, ...props}) {
  const {t} = useTranslation();
  const chosen = options.find((option) => option.value === props.value);
  const none = {value: null, label: placeholder ?? t('choose')};
  return (
    <PickerBox
      Picker={ChoicePicker}
      icon="chevron-down"
      shown={chosen?.label}
      options={props.optional || !chosen ? [none, ...options] : options}
      {...props}
    />
  );
}

const styles = StyleSheet.create({face: {padding: space.sm}});
