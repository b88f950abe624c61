import {useAccount, useIsOnline} from './data';
import {useTranslation} from './useTranslation';

/** A button's `disabledReason`, for what needs a connection, and for what also needs verifying. */
export default function useServerAccess() {
  const {t} = useTranslation();
  const isVerified = useAccount()?.status === 'verified';
  const whyNotOnline = useIsOnline() ? undefined : t('needsConnection');
  return {
    isVerified,
    whyNotOnline,
    whyNotVerified: isVerified ? whyNotOnline : t('needsVerification'),
  };
}
