import xor from 'lodash/xor';
import {View} from 'react-native';
import {
  hasPick,
  togglePick,
  USUAL_CONTRAINDICATIONS,
} from '#domain/patients/contraindications.js';
import {layout} from '../../../assets/styles';
import {asField, Chips, TextBox} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

const OPTIONS = USUAL_CONTRAINDICATIONS.map((label) => ({value: label, label}));

function ContraindicationsBox(props) {
  const {t} = useTranslation('patients');
  const {value, onChange} = props;
  const picked = USUAL_CONTRAINDICATIONS.filter((pick) => hasPick(value, pick));
  return (
    <View style={layout.stack}>
      <TextBox
        optional
        multiline
        hint={t('editor.contraindicationsHint')}
        {...props}
      />
      <Chips
        multiple
        label={t('editor.usualContraindications')}
        options={OPTIONS}
        value={picked}
        onChange={(next) => onChange(togglePick(value, xor(picked, next)[0]))}
      />
    </View>
  );
}

export default asField(ContraindicationsBox);
