import {View} from 'react-native';
import Text from './Text';

/** A label over its value. With no value it draws nothing. */
export default function Fact({label, value, tone, style}) {
  if (value == null || value === '') return null;
  return (
    <View style={style}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text selectable tone={tone}>
        {value}
      </Text>
    </View>
  );
}
