import {layout} from '../../../assets/styles';
import {Card, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {canDiscard} from '../../../store/outbox/remedies';
import DiscardButton from './DiscardButton';
import EditContents from './EditContents';
import EditHeading from './EditHeading';

export default function WaitingCard({edit, isHeld}) {
  const {t} = useTranslation('offline');
  return (
    <Card>
      <EditHeading edit={edit} icon="clock-outline" tone="muted" />
      {isHeld && (
        <Text variant="caption" tone="warning">
          {t('held')}
        </Text>
      )}
      <EditContents edit={edit} />
      {canDiscard(edit) && <DiscardButton edit={edit} style={layout.start} />}
    </Card>
  );
}
