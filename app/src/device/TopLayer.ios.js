import {FullWindowOverlay} from 'react-native-screens';

/** iOS drops a Modal that opens while another is open or closing. This layer always shows. */
export default function TopLayer({children}) {
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
