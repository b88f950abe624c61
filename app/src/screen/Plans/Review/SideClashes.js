import {memo} from 'react';
import {sideClashes} from '#domain/plans/sides.js';
import {Banner, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

function SideClashes({draft, diagnosis}) {
  const {t} = useTranslation('plans');
  const sentences = sideClashes(draft, diagnosis).map(
    ({field, says, side, item, phase}) =>
      t(`clashes.${field}`, {
        name: item?.name ?? phase?.title,
        says: t(`clashes.${says}`),
        side: t(`clashes.${side}`),
      }),
  );
  if (sentences.length === 0) return null;
  return (
    <Banner tone="danger" icon="swap-horizontal" title={t('clashes.check')}>
      {[...new Set(sentences)].map((sentence) => (
        <Text key={sentence} variant="caption">
          {sentence}
        </Text>
      ))}
    </Banner>
  );
}

export default memo(SideClashes);
