import {deviceName} from '../../../device/deviceName';
import {useSession} from '../../../hook/data';

export default function useSignIn(path) {
  const {signIn} = useSession();
  return (values) =>
    signIn(path, {...values, role: 'therapist', deviceName: deviceName()});
}
