import {sizes} from '../../../assets/styles';
import {Fact, Photo} from '../../../components';
import {useAccount} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {fieldName} from '../../../utils/errorWords';
import {enteredIn, valueInWords} from './fieldWords';

/** What was entered, so that it can be checked, and copied even if its record is gone. */
export default function EditContents({edit}) {
  const {t} = useTranslation('offline');
  const {currency} = useAccount();
  return (
    <>
      {edit.photoUrl && (
        <Photo url={edit.photoUrl} label={t('photo')} size={sizes.thumbnail} />
      )}
      {enteredIn(edit).map(([field, value]) => (
        <Fact
          key={field}
          label={fieldName(field)}
          value={valueInWords(field, value, currency)}
        />
      ))}
    </>
  );
}
