import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../assets/styles';
import {Badge, Card, Fact} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {fieldText, nameOf, summaryOf} from '../../../utils/planWords';
import ExerciseVideo from './ExerciseVideo';
import ItemLine from './ItemLine';

const SETTINGS = ['freqHz', 'pulseUs', 'onSec', 'offSec'];

/** All that a plan says about one item. */
function ItemDetails({item, badge}) {
  const {t} = useTranslation('plans');
  const fact = (field, style) => (
    <Fact
      key={field}
      label={t(`labels.${field}`)}
      value={fieldText(field, item[field])}
      style={style}
    />
  );
  return (
    <Card>
      {badge && <Badge {...badge} />}
      <ItemLine
        type={item.type}
        name={nameOf(item)}
        summary={summaryOf(item)}
      />
      {item.type === 'electro' && (
        <View style={styles.settings}>
          {SETTINGS.map((field) => fact(field, styles.setting))}
        </View>
      )}
      {fact('placement')}
      {fact('instructions')}
      <ExerciseVideo url={item.videoUrl} name={item.name} />
    </Card>
  );
}

export default memo(ItemDetails);

const styles = StyleSheet.create({
  settings: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm},
  setting: {width: '50%'},
});
