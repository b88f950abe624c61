import {Banner} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

export function RefusedNotice({what = 'draft', refusal, onKeep}) {
  const {t} = useTranslation('plans');
  return (
    <Banner
      tone="warning"
      title={t('editor.refusedTitle')}
      message={t(`editor.refusedMessage.${what}`, {reason: refusal.message})}
      action={{title: t(`editor.keepBoth.${what}`), onPress: onKeep}}
    />
  );
}

export function RestoredNotice({onDiscard}) {
  const {t} = useTranslation('plans');
  return (
    <Banner
      icon="history"
      message={t('editor.restored')}
      action={{title: t('editor.startAgain'), onPress: onDiscard}}
    />
  );
}
