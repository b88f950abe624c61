import {Button, useConfirm, useToast} from '../../../components';
import {useRefusedEditActions, useUnsentEdits} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {dependentsOf} from '../../../store/outbox/relations';

export default function DiscardButton({edit, style}) {
  const {t} = useTranslation('offline');
  const confirm = useConfirm();
  const toast = useToast();
  const edits = useUnsentEdits();
  const {discardEdit} = useRefusedEditActions();

  async function discard() {
    const count = dependentsOf(edit, edits).length;
    const isSure = await confirm({
      title: t('discard.title'),
      message: [
        t('discard.message', {label: edit.label ?? t('unnamed')}),
        ...(count ? [t('discard.dependents', {count})] : []),
      ].join(' '),
      confirmTitle: t('discard.confirm'),
      destructive: true,
    });
    if (!isSure) return;
    await discardEdit(edit.id).catch(({message}) =>
      toast(message, {tone: 'danger'}),
    );
  }

  return (
    <Button
      compact
      variant="text"
      tone="danger"
      title={t('discard.action')}
      onPress={discard}
      style={style}
    />
  );
}
