import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Badge, DateCard, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

const LOOKS = {
  attendance: {tone: 'success', icon: 'check-decagram-outline'},
  own: {tone: 'muted', icon: 'pencil-outline'},
};

function LearningCard({item, onOpen}) {
  const {t} = useTranslation('learning');
  const {source, date, title, hours, provider, reflection, photos, unsent} =
    item;
  const facts = [
    t('hours', {count: hours}),
    provider,
    photos.length > 0 && t('photos.count', {count: photos.length}),
  ];
  return (
    <DateCard date={date} onPress={() => onOpen(item)}>
      <Text variant="strong" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {reflection ? (
        <Text variant="caption" numberOfLines={1}>
          {reflection}
        </Text>
      ) : null}
      <View style={[layout.wrap, layout.tight]}>
        <Badge {...LOOKS[source]} label={t(`sources.${source}`)} />
        {unsent && <Badge tone="warning" label={t(`unsent.${unsent}`)} />}
      </View>
    </DateCard>
  );
}

// The record is put together anew on any change, so compare by value.
export default memo(LearningCard, isEqual);
