import times from 'lodash/times';
import {useState} from 'react';
import {MOST_SITES} from '#domain/accounts/schemas.js';
import {layout} from '../../../assets/styles';
import {Button, TextField} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

/** A site is removed by clearing its field. */
export default function SiteFields({control, savedCount}) {
  const {t} = useTranslation('account');
  const [count, setCount] = useState(Math.max(savedCount, 1));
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
          autoFocus={index > 0 && index >= savedCount}
        />
      ))}
      {count < MOST_SITES && (
        <Button
          compact
          variant="outline"
          icon="plus"
          title={t('credentials.addSite')}
          onPress={() => setCount(count + 1)}
          style={layout.start}
        />
      )}
    </>
  );
}
