import {mergeDrafts} from '#domain/plans/merge.js';
import {conflict} from '../../base/core/errors.js';

/** An edit with no `base` replaces what is stored. `noun` names it in a refusal. */
export function joinedWithStored(noun, {base, mine, stored}) {
  if (!base) return mine;
  const {draft, clashes} = mergeDrafts({base, mine, theirs: stored});
  if (clashes.length > 0) {
    throw conflict(
      'conflict',
      `The same part of this ${noun} was changed on another device.`,
      {clashes},
    );
  }
  return draft;
}
