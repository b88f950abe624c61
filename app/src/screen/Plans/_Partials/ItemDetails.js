import {memo} from 'react';
import {Badge, Card, Fact, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {settingsOf} from '../../../utils/planWords';
import ExerciseVideo from '../../Exercises/ExerciseVideo';
import ItemLine from './ItemLine';

/** All that a plan says about one item. `children` go at its foot. */
function ItemDetails({item, badge, children}) {
  const {t} = useTranslation('plans');
  const settings = settingsOf(item);
  return (
    <Card>
      {badge && <Badge {...badge} />}
      <ItemLine item={item} />
      {settings ? <Text variant="caption">{settings}</Text> : null}
      <Fact label={t('labels.placement')} value={item.placement} />
      {item.instructions ? (
        <Text variant="caption">{item.instructions}</Text>
      ) : null}
      <ExerciseVideo url={item.videoUrl} name={item.name} />
      {children}
    </Card>
  );
}

export default memo(ItemDetails);
