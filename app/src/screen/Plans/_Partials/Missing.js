import {EmptyState, Screen} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

/** For something that changed or went away on another device. `what` names the sentence. */
export default function Missing({title, what}) {
  const {t} = useTranslation('plans');
  return (
    <Screen title={title}>
      <EmptyState
        icon="clipboard-off-outline"
        title={t(`missing.${what}`)}
        message={t('missing.message')}
      />
    </Screen>
  );
}
