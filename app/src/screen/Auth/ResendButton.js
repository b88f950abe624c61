import {useEffect, useState} from 'react';
import {Button, useToast} from '../../components';
import {useTranslation} from '../../hook/useTranslation';

const WAIT_MS = 30_000;

export default function ResendButton({onResend}) {
  const {t} = useTranslation('account');
  const toast = useToast();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const seconds = Math.ceil((WAIT_MS - Math.max(now - sentAt, 0)) / 1000);
  const isWaiting = seconds > 0;

  // Read from the clock, since timers stop while the user looks at their messages.
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  const resend = () => {
    setSentAt(Date.now());
    onResend().then(
      () => toast(t('code.sentAgain')),
      (error) => toast(error.message, {tone: 'danger'}),
    );
  };

  return (
    <Button
      variant="text"
      title={isWaiting ? t('code.resendIn', {seconds}) : t('code.resend')}
      disabled={isWaiting}
      onPress={resend}
    />
  );
}
