import {useWatch} from 'react-hook-form';
import {TextField} from '../../components';
import {useNamesakes} from '../../hook/useNamesakes';
import {useTranslation} from '../../hook/useTranslation';
import {formatDate} from '../../utils/format';

const STANDINGS = ['current', 'discharged', 'deceased'];

function standingOf({deceased, dischargedAt}) {
  if (deceased) return 'deceased';
  return dischargedAt ? 'discharged' : 'current';
}

/** Warns of a namesake, since a second record would split a patient's history. */
export default function NameField({control, patientId, ...props}) {
  const {t} = useTranslation('patients');
  const name = useWatch({control, name: 'name'});
  const namesakes = useNamesakes({id: patientId, name});
  const [namesake] = STANDINGS.flatMap((standing) =>
    namesakes.filter((each) => standingOf(each) === standing),
  );
  const warning = namesake && [
    t(`editor.namesake.${standingOf(namesake)}`),
    namesake.birthDate &&
      `${t('born', {date: formatDate(namesake.birthDate)})}.`,
  ];
  return (
    <TextField
      control={control}
      name="name"
      label={t('fields.name')}
      hint={warning?.filter(Boolean).join(' ')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
