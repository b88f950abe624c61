import {useNamesakeNote} from '../hook/useNamesakes';
import Text from './Text';

/** Goes under a patient's name in every list. It draws nothing unless another has that name. */
export default function NamesakeNote({patient}) {
  const note = useNamesakeNote(patient);
  return note && <Text variant="label">{note}</Text>;
}
