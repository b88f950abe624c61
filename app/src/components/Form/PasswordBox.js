import {useState} from 'react';
import {useTranslation} from '../../hook/useTranslation';
import IconButton from '../IconButton';
import TextBox from './TextBox';

/** `isNew` lets the phone's password manager suggest one. */
export default function PasswordBox({isNew, ...props}) {
  const {t} = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextBox
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(isShown ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
