import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {
  asField,
  Button,
  FieldFrame,
  Photo,
  usePhotoPicker,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

function LicencePhoto({value, onChange, error}) {
  const {t} = useTranslation('account');
  const pickPhoto = usePhotoPicker();
  const label = t('credentials.photo');
  return (
    <FieldFrame label={label} hint={t('credentials.photoHint')} error={error}>
      <View style={layout.wrap}>
        {value ? <Photo url={value} label={label} /> : null}
        <Button
          variant="outline"
          icon="camera-outline"
          title={t(value ? 'credentials.replacePhoto' : 'credentials.addPhoto')}
          onPress={() => pickPhoto(onChange)}
          style={layout.shrink}
        />
      </View>
    </FieldFrame>
  );
}

export default asField(LicencePhoto);
