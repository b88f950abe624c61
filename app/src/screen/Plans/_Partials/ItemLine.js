import {memo} from 'react';
import {View} from 'react-native';
import {needsSide} from '#domain/plans/sides.js';
import {layout, sizes} from '../../../assets/styles';
import {Text} from '../../../components';
import Figure from '../../../components/Figure';
import useIsCramped from '../../../hook/useIsCramped';
import {nameOf, summaryOf} from '../../../utils/planWords';

/** An item's picture, name and one line about it. `children` go under them. */
function ItemLine({item, summary = summaryOf(item), style, children}) {
  const isCramped = useIsCramped();
  return (
    <View style={[isCramped ? layout.tight : layout.row, style]}>
      <Figure
        item={needsSide(item) ? {...item, side: null} : item}
        size={sizes.row}
      />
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

export default memo(ItemLine);
