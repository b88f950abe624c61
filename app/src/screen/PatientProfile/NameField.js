import {useWatch} from 'react-hook-form';
import {fold} from '#domain/search.js';
import {TextField} from '../../components';
import {useCaseload} from '../../hook/useCaseload';
import {useTranslation} from '../../hook/useTranslation';

/** Warns of a namesake, since a second record would split a patient's history. */
export default function NameField({control, patientId, ...props}) {
  const {t} = useTranslation('patients');
  const folded = fold(useWatch({control, name: 'name'}));
  const namesake = useCaseload().find(
    ({sortName, patient}) => sortName === folded && patient.id !== patientId,
  );
  return (
    <TextField
      control={control}
      name="name"
      label={t('fields.name')}
      hint={
        namesake && t('editor.namesake', {context: namesake.summary.status})
      }
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
