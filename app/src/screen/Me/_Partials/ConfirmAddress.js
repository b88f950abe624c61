import {useNavigation} from '@react-navigation/native';
import {
  emailConfirmation,
  phoneConfirmation,
} from '#domain/accounts/schemas.js';
import {
  Button,
  Screen,
  SubmitButton,
  Text,
  useSchemaForm,
  useToast,
} from '../../../components';
import useServerAccess from '../../../hook/useServerAccess';
import useSpacedPhone from '../../../hook/useSpacedPhone';
import {useTranslation} from '../../../hook/useTranslation';
import {useConfirmAddressMutation} from '../../../services/account';
import CodeField from '../../Auth/CodeField';
import ResendButton from '../../Auth/ResendButton';

const SCHEMAS = {email: emailConfirmation, phone: phoneConfirmation};

/** The second step. `sent` is the server's answer to the first. */
export default function ConfirmAddress({kind, sent, onResend, onCorrect}) {
  const {t} = useTranslation('security');
  const navigation = useNavigation();
  const toast = useToast();
  const {whyNotOnline} = useServerAccess();
  const [confirm] = useConfirmAddressMutation();
  const address = useSpacedPhone(sent.phone) || sent.email;
  const form = useSchemaForm(SCHEMAS[kind], {[kind]: sent[kind], code: ''});

  const save = async (body) => {
    await confirm({kind, body}).unwrap();
    toast(t(`${kind}.confirmed`));
    navigation.goBack();
  };

  return (
    <Screen
      padded
      title={t(`${kind}.title`)}
      footer={
        <SubmitButton
          form={form}
          title={t('account:code.confirm')}
          disabledReason={whyNotOnline}
          onSubmit={save}
        />
      }
    >
      <Text>{t('sentTo', {address})}</Text>
      <CodeField
        control={form.control}
        name="code"
        label={t('account:code.label')}
      />
      <ResendButton onResend={onResend} />
      <Button variant="text" title={t(`${kind}.correct`)} onPress={onCorrect} />
    </Screen>
  );
}
