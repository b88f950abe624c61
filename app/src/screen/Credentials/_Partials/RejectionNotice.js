import {useState} from 'react';
import {Banner, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

const SHORT = {characters: 160, lines: 4};

/** A long reason is folded, so that the form stays in view. */
export default function RejectionNotice({reason}) {
  const {t} = useTranslation('account');
  const [isFolded, setFolded] = useState(
    reason?.length > SHORT.characters ||
      reason?.split('\n').length > SHORT.lines,
  );
  return (
    <Banner
      flush
      tone="warning"
      title={t('review.rejected.title')}
      message={t('credentials.noContact')}
      action={
        isFolded && {
          title: t('credentials.wholeReason'),
          onPress: () => setFolded(false),
        }
      }
    >
      {reason ? (
        <Text selectable numberOfLines={isFolded ? SHORT.lines : undefined}>
          {reason}
        </Text>
      ) : null}
    </Banner>
  );
}
