import TopLayer from '../../device/TopLayer';
import {useTranslation} from '../../hook/useTranslation';
import Button from '../Button';
import Dialog from './Dialog';

export default function Confirmation({
  title,
  message,
  confirmTitle,
  cancelTitle,
  destructive,
  onAnswer,
}) {
  const {t} = useTranslation();
  const decline = () => onAnswer(false);
  return (
    <Dialog
      Layer={TopLayer}
      title={title}
      message={message}
      onClose={decline}
      footer={
        <>
          <Button
            title={confirmTitle}
            tone={destructive ? 'danger' : 'info'}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="text"
            title={cancelTitle ?? t('cancel')}
            onPress={decline}
          />
        </>
      }
    />
  );
}
