import {useRefusedEditActions, useUnsentEdits} from '../../../hook/data';

/** The refused edit whose fix opens with `param` set to `id`, if there is one. */
export default function useRefusedEdit(param, id) {
  const {discardEdit} = useRefusedEditActions();
  const refused = useUnsentEdits().find(
    ({state, fix}) => state === 'refused' && id && fix?.params?.[param] === id,
  );
  return (
    refused && {error: refused.error, discard: () => discardEdit(refused.id)}
  );
}
