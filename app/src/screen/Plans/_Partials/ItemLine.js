import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Icon, Text} from '../../../components';

export const TYPE_ICONS = {exercise: 'run', electro: 'flash-outline'};

/** An item's icon, name and one line about it. `children` go under them. */
export default function ItemLine({type, name, summary, style, children}) {
  return (
    <View style={[layout.columns, style]}>
      <Icon name={TYPE_ICONS[type]} tone="info" />
      <View style={layout.fill}>
        <Text variant="strong">{name}</Text>
        {summary ? (
          <Text variant="caption" tone="muted">
            {summary}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
