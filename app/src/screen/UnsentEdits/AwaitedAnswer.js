import {Button, Loading} from '../../components/basics';
import Dialog from '../../components/Overlay/Dialog';
import TopLayer from '../../device/TopLayer';
import {useAwaitedAnswer} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';

/** Shown while an action whose answer was lost is being sent again. Its own screen then reports the result. */
export default function AwaitedAnswer() {
  const {t} = useTranslation('offline', {keyPrefix: 'awaited'});
  const {isAwaiting, stopWaiting} = useAwaitedAnswer();
  if (!isAwaiting) return null;
  return (
    <Dialog
      Layer={TopLayer}
      title={t('title')}
      message={t('message')}
      onClose={stopWaiting}
      footer={<Button variant="text" title={t('stop')} onPress={stopWaiting} />}
    >
      <Loading />
    </Dialog>
  );
}
