import times from 'lodash/times';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {MOST_SITES} from '#domain/accounts/schemas.js';
import {layout} from '../../../assets/styles';
import {Button, TextField} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

/** A site is removed by clearing its field. */
export default function SiteFields({control}) {
  const {t} = useTranslation('account');
  const filled = useWatch({control, name: 'sites'}).findLastIndex(Boolean) + 1;
  const [count, setCount] = useState(1);
  const [added, setAdded] = useState(null);
  if (filled > count) setCount(filled);

  function add() {
    setAdded(count);
    setCount(count + 1);
  }

  return (
    <>
      {times(count, (index) => (
        <TextField
          key={index}
          control={control}
          name={`sites.${index}`}
          label={t('credentials.site', {number: index + 1})}
          placeholder={t('credentials.siteExample')}
          autoCapitalize="words"
          autoFocus={index === added}
        />
      ))}
      {count < MOST_SITES && (
        <Button
          compact
          variant="outline"
          icon="plus"
          title={t('credentials.addSite')}
          onPress={add}
          style={layout.start}
        />
      )}
    </>
  );
}
