import sortBy from 'lodash/sortBy';
import {View} from 'react-native';
import {itemChanges} from '#domain/plans/changes.js';
import {layout, sizes} from '../../../assets/styles';
import {Badge, Banner, Card, Icon, Section, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {fieldText, nameOf, summaryOf} from '../../../utils/planWords';
import ItemDetails from '../_Partials/ItemDetails';
import ItemLine from '../_Partials/ItemLine';

const RISE = {tone: 'warning', icon: 'arrow-up'};

function FieldChange({field, from, to, rise}) {
  const {t} = useTranslation('plans');
  const wordsFor = (value, videoKey) =>
    (field === 'videoUrl' ? value && t(videoKey) : fieldText(field, value)) ||
    t('review.nothing');
  return (
    <View>
      <Text variant="label" tone="muted">
        {t(`labels.${field}`)}
      </Text>
      <View style={[layout.row, layout.tight]}>
        <Text
          variant={rise ? 'strong' : 'body'}
          tone={rise ? 'warning' : 'default'}
          style={layout.shrink}
        >
          {t('review.change', {
            from: wordsFor(from, 'video.earlier'),
            to: wordsFor(to, 'video.another'),
          })}
        </Text>
        {rise && <Icon name="arrow-up" tone="warning" size={sizes.iconSmall} />}
      </View>
    </View>
  );
}

const lineOf = (item) => (
  <ItemLine
    key={item.id}
    type={item.type}
    name={nameOf(item)}
    summary={summaryOf(item)}
  />
);

function ChangeCard({kind, item, fields, rise}) {
  const {t} = useTranslation('plans');
  if (kind === 'added') {
    return (
      <ItemDetails item={item} badge={{...RISE, label: t('review.added')}} />
    );
  }
  return (
    <Card>
      {rise && <Badge {...RISE} label={t('review.rise')} />}
      {kind === 'removed' && <Badge icon="minus" label={t('review.removed')} />}
      {lineOf(item)}
      {fields.map((change) => (
        <FieldChange key={change.field} {...change} />
      ))}
    </Card>
  );
}

/** What differs from the earlier plan, with rises in dose first. */
export default function Changes({earlier, draft}) {
  const {t} = useTranslation('plans');
  const all = itemChanges(earlier.items, draft.items);
  const changes = all.filter(({kind}) => kind !== 'kept');
  const kept = all.filter(({kind}) => kind === 'kept');
  const count = changes.filter(({rise}) => rise).length;
  return (
    <>
      <Section title={t('review.changes', {title: earlier.title})}>
        {count > 0 ? (
          <Banner {...RISE} title={t('review.rises', {count})} />
        ) : (
          <Text tone="muted">
            {t(changes.length > 0 ? 'review.noRise' : 'review.noChange')}
          </Text>
        )}
        {sortBy(changes, ({rise}) => !rise).map((change) => (
          <ChangeCard key={change.item.id} {...change} />
        ))}
      </Section>
      {kept.length > 0 && (
        <Section title={t('review.unchanged')}>
          {kept.map(({item}) => lineOf(item))}
        </Section>
      )}
    </>
  );
}
