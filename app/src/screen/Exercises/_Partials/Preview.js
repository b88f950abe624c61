import {Button, Dialog, Fact, Text} from '../../../components';
import Figure from '../../../components/Figure';
import {useTranslation} from '../../../hook/useTranslation';

export default function Preview({exercise, isTicked, onToggle, onClose}) {
  const {t} = useTranslation('exercises');
  const {name, instructions, position, equipment, otherNames} = exercise;
  function toggle() {
    onToggle(exercise.id);
    onClose();
  }
  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={
        <>
          <Button
            title={t(isTicked ? 'picker.untick' : 'picker.tick')}
            onPress={toggle}
          />
          <Button variant="text" title={t('close')} onPress={onClose} />
        </>
      }
    >
      <Figure wide item={exercise} />
      {instructions ? <Text>{instructions}</Text> : null}
      <Fact
        label={t('picker.setting')}
        value={[position && t(`positions.${position}`), ...equipment]
          .filter(Boolean)
          .join(', ')}
      />
      <Fact label={t('picker.otherNames')} value={otherNames} />
      {!exercise.isOwn && (
        <Text variant="caption" tone="muted">
          {t('notReviewed')}
        </Text>
      )}
    </Dialog>
  );
}
