import {StyleSheet, View} from 'react-native';
import {layout, sizes, space, tints} from '../../../assets/styles';
import {Icon, Text} from '../../../components';

export default function NoticeLine({icon, tone, title}) {
  return (
    <View style={[layout.row, layout.gutters, tints[tone], styles.line]}>
      <Icon name={icon} tone={tone} size={sizes.iconSmall} />
      <Text variant="label" tone={tone} style={layout.fill}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {paddingVertical: space.xs + space.hair},
});
