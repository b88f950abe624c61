import sortBy from 'lodash/sortBy';
import {memo} from 'react';
import {View} from 'react-native';
import {layout, sizes} from '../../../assets/styles';
import {Badge, Banner, Card, Icon, Section, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {labelOf, valueOf} from '../../../utils/planWords';
import ItemDetails from '../_Partials/ItemDetails';
import ItemLine from '../_Partials/ItemLine';

const RISE = {tone: 'warning', icon: 'arrow-up'};

// Their values mean nothing in words.
const UNSPOKEN = ['videoUrl', 'photoUrl', 'exerciseId', 'electrodes'];

function FieldChange({change: {item, earlier}, field, rise}) {
  const {t} = useTranslation('plans');
  const wordsFor = (version) => valueOf(version, field) || t('review.nothing');
  const words = UNSPOKEN.includes(field)
    ? t('review.changed')
    : t('review.change', {from: wordsFor(earlier), to: wordsFor(item)});
  return (
    <View style={[layout.row, layout.tight]}>
      <Text
        variant={rise ? 'label' : 'caption'}
        tone={rise ? 'warning' : 'default'}
        style={layout.shrink}
      >
        {t('review.field', {label: labelOf(item.type, field), words})}
      </Text>
      {rise && <Icon name="arrow-up" tone="warning" size={sizes.iconSmall} />}
    </View>
  );
}

/** A load is shown with its unit, so the unit has a line only when it alone changes. */
export const FieldChanges = ({change}) =>
  change.fields
    .filter(
      ({field}, _index, all) =>
        field !== 'loadUnit' || !all.some((each) => each.field === 'load'),
    )
    .map(({field, rise}) => (
      <FieldChange key={field} {...{change, field, rise}} />
    ));

const ChangeCard = memo(({change}) => {
  const {t} = useTranslation('plans');
  const {kind, item, rise} = change;
  if (kind === 'added') {
    return (
      <ItemDetails item={item} badge={{...RISE, label: t('review.added')}} />
    );
  }
  return (
    <Card>
      {rise && <Badge {...RISE} label={t('review.rise')} />}
      {kind === 'removed' && <Badge icon="minus" label={t('review.removed')} />}
      <ItemLine item={item} />
      <View>
        <FieldChanges change={change} />
      </View>
    </Card>
  );
});

/** What differs from the plan that the patient follows, with rises in dose first. */
export default function Changes({title, changes: all, drawnCount, children}) {
  const {t} = useTranslation('plans');
  const changes = all.filter(({kind}) => kind !== 'kept');
  const kept = all.filter(({kind}) => kind === 'kept');
  const keptCount = Math.max(0, drawnCount - changes.length);
  const count = changes.filter(({rise}) => rise).length;
  return (
    <Section title={title}>
      {children}
      {count > 0 ? (
        <Banner {...RISE} title={t('review.rises', {count})} />
      ) : (
        <Text tone="muted">
          {t(changes.length > 0 ? 'review.noRise' : 'review.noChange')}
        </Text>
      )}
      {sortBy(changes, ({rise}) => !rise)
        .slice(0, drawnCount)
        .map((change) => (
          <ChangeCard key={change.item.id} change={change} />
        ))}
      {kept.length > 0 && keptCount > 0 && changes.length > 0 && (
        <Text heading={3} variant="label">
          {t('review.unchanged')}
        </Text>
      )}
      {kept.slice(0, keptCount).map(({item}) => (
        <ItemLine key={item.id} item={item} />
      ))}
    </Section>
  );
}
