import {View} from 'react-native';
import {needsSide} from '#domain/plans/sides.js';
import {layout, sizes} from '../../../assets/styles';
import {Text} from '../../../components';
import Figure from '../../../components/Figure';
import useIsCramped from '../../../hook/useIsCramped';
import {nameOf, summaryOf} from '../../../utils/planWords';

/** An item's picture, name and one line about it. `children` go under them. */
export default function ItemLine({
  item,
  summary = summaryOf(item),
  style,
  children,
}) {
  const isCramped = useIsCramped();
  const hasSide = item.side && !needsSide(item);
  return (
    <View style={[isCramped ? layout.tight : layout.row, style]}>
      <Figure item={hasSide ? item : {...item, side: null}} size={sizes.row} />
      <View style={!isCramped && layout.fill}>
        <Text variant="strong">{nameOf(item)}</Text>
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
