import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Screen, SubmitButton, useToast} from '../../../components';
import useServerAccess from '../../../hook/useServerAccess';
import {useTranslation} from '../../../hook/useTranslation';
import {useProposeAddressMutation} from '../../../services/account';
import ConfirmAddress from './ConfirmAddress';

/** Sends the e-mail address or phone number in `form`, and then asks for its code. */
export default function AddressForm({kind, form, action, children}) {
  const {t} = useTranslation('security');
  const navigation = useNavigation();
  const toast = useToast();
  const {whyNotOnline} = useServerAccess();
  const [propose] = useProposeAddressMutation();
  const [sent, setSent] = useState(null);

  const send = async (body) => {
    const answer = await propose({kind, body}).unwrap();
    if (answer.codeSent) return setSent(answer);
    toast(t('email.saved'));
    navigation.goBack();
  };

  if (sent) {
    return (
      <ConfirmAddress
        kind={kind}
        sent={sent}
        onResend={() => send(form.getValues())}
        onCorrect={() => setSent(null)}
      />
    );
  }
  return (
    <Screen
      padded
      title={t(`${kind}.title`)}
      footer={
        <SubmitButton
          form={form}
          title={action}
          disabledReason={whyNotOnline}
          onSubmit={send}
        />
      }
    >
      {children}
    </Screen>
  );
}
