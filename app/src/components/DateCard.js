import {StyleSheet, View} from 'react-native';
import {colors, fills, layout, sizes, space} from '../assets/styles';
import useIsCramped from '../hook/useIsCramped';
import {formatAs, formatDay} from '../utils/format';
import BarText from './BarText';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

function Day({date, isInline}) {
  if (isInline) {
    return (
      <Text variant="label" tone="inverse">
        {formatDay(date)}
      </Text>
    );
  }
  return (
    <>
      <Text variant="label" tone="inverse">
        {formatAs('MMM', date)}
      </Text>
      <Text variant="title" tone="inverse">
        {formatAs('D', date)}
      </Text>
      <Text variant="tiny" tone="inverse">
        {formatAs('ddd', date)}
      </Text>
    </>
  );
}

/** A card that starts with a block of its date. `actions` go in a row under it. */
export default function DateCard({date, tone, actions, children, ...props}) {
  const isCramped = useIsCramped();
  const ground = tone ? fills[tone] : layout.onBlue;
  return (
    <Card
      {...props}
      flush
      footer={
        actions ? (
          <View style={styles.actions}>
            <BarText>{actions}</BarText>
          </View>
        ) : null
      }
    >
      <View style={!isCramped && styles.columns}>
        <View style={[isCramped ? styles.band : styles.block, ground]}>
          {date ? (
            <Day date={date} isInline={isCramped} />
          ) : (
            <Icon name="calendar-question" tone="inverse" />
          )}
        </View>
        <View style={styles.body}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  block: {
    minWidth: sizes.dateBlock,
    padding: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {paddingVertical: space.hair, paddingHorizontal: space.inset},
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.inset,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderTopWidth: sizes.rule,
    borderTopColor: colors.rule,
  },
});
