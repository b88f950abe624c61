import {StyleSheet, View} from 'react-native';
import {colors, sizes, space} from '../assets/styles';
import Button from './Button';
import Text from './Text';

/** A grey band over its content. `flush` drops the padding, for rows. */
export default function Section({title, action, flush, children}) {
  return (
    <View>
      <View style={styles.band}>
        <Text heading={2} variant="strong" style={styles.title}>
          {title}
        </Text>
        {action && <Button compact variant="text" {...action} />}
      </View>
      {children ? <View style={!flush && styles.body}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    paddingLeft: space.md,
    paddingRight: space.sm,
    backgroundColor: colors.surface,
  },
  title: {flex: 1, paddingVertical: space.xs},
  body: {padding: space.md, gap: space.inset},
});
