import {useNavigation} from '@react-navigation/native';
import {useActionSheet, useConfirm, useToast} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

/** The header's action. Leave a handler out to leave its entry out. */
export default function useEditorMenu({onSaveTemplate, onDelete}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const showActions = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();

  async function askToDelete() {
    const isSure = await confirm({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmTitle: t('delete'),
      destructive: true,
    });
    if (!isSure) return;
    await onDelete().then(
      () => toast(t('editor.deleted')),
      ({message}) => toast(message, {tone: 'danger'}),
    );
  }

  const actions = [
    {
      title: t('templates.add'),
      icon: 'bookmark-outline',
      onPress: () => navigation.navigate('PlanTemplates', {isChoosing: true}),
    },
    onSaveTemplate && {
      title: t('templates.saveAs'),
      icon: 'bookmark-plus-outline',
      onPress: onSaveTemplate,
    },
    onDelete && {
      title: t('editor.deleteDraft'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: askToDelete,
    },
  ];
  return {
    icon: 'dots-horizontal',
    label: t('moreActions'),
    onPress: () => showActions({title: t('moreActions'), actions}),
  };
}
