import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Icon, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatRecent} from '../../../utils/format';

export default function EditHeading({edit, icon, tone}) {
  const {t} = useTranslation('offline');
  return (
    <View style={layout.columns}>
      <Icon name={icon} tone={tone} />
      <View style={layout.fill}>
        <Text variant="strong">{edit.label ?? t('unnamed')}</Text>
        {edit.savedAt && (
          <Text variant="caption" tone="muted">
            {t('savedAt', {time: formatRecent(edit.savedAt)})}
          </Text>
        )}
      </View>
    </View>
  );
}
