import {Card, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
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
    </Card>
  );
}
