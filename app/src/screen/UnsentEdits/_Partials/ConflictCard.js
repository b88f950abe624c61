import {useNavigation} from '@react-navigation/native';
import {layout} from '../../../assets/styles';
import {Button, Card, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {fieldName} from '../../../utils/errorWords';
import EditContents from './EditContents';
import EditHeading from './EditHeading';

export default function ConflictCard({edit}) {
  const {t} = useTranslation('offline');
  const navigation = useNavigation();
  const fields = Object.keys(edit.error.current).map(fieldName).join(', ');
  return (
    <Card>
      <EditHeading edit={edit} icon="call-merge" tone="warning" />
      <Text>{t('conflict.summary', {fields})}</Text>
      <EditContents edit={edit} />
      <Button
        compact
        title={t('conflict.compare')}
        style={layout.start}
        onPress={() => navigation.navigate('EditConflict', {editId: edit.id})}
      />
    </Card>
  );
}
