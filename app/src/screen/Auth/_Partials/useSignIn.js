import {deviceKey} from '../../../device/deviceKey';
import {deviceName} from '../../../device/deviceName';
import {useSession} from '../../../hook/data';

/** A device whose keychain fails still signs in, as an unknown one. */
export const keyIfAny = () => deviceKey().catch(() => undefined);

export default function useSignIn(path) {
  const {signIn} = useSession();
  return async (values) =>
    signIn(path, {
      ...values,
      role: 'therapist',
      deviceName: deviceName(),
      deviceKey: await keyIfAny(),
    });
}
