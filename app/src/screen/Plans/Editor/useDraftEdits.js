import {newId, useQueueEdit} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {titleOf} from '../../../utils/planWords';
import useRefusedEdit from '../_Partials/useRefusedEdit';

/** Saves and deletes a draft through the outbox. `stored` is the draft as the phone has it, if it does. */
export default function useDraftEdits(patient, stored) {
  const {t} = useTranslation('plans');
  const queueEdit = useQueueEdit();
  const refused = useRefusedEdit('planId', stored?.id);
  const inDrafts = {kind: 'patientPlans', id: patient.id, list: 'drafts'};
  const wordsFor = (draft) => ({title: titleOf(draft), name: patient.name});

  /**
   * Resolves with the draft's id. Work that cannot go into the stored draft,
   * as that has changed, gone or been published, becomes a draft of its own.
   */
  async function saveDraft(draft, readBase) {
    const isEdit = stored && !refused;
    const id = isEdit ? stored.id : newId();
    await queueEdit({
      label: t('editor.unsentLabel', wordsFor(draft)),
      method: isEdit ? 'PUT' : 'POST',
      path: isEdit ? `/plans/${id}` : `/patients/${patient.id}/plans`,
      body: isEdit ? {...draft, base: readBase()} : {...draft, id},
      shows: [{...inDrafts, put: {...draft, id}}],
      fix: {name: 'PlanEditor', params: {patientId: patient.id, planId: id}},
    });
    await refused?.discard();
    return id;
  }

  /** Deleting a refused version leaves the other device's version alone. */
  const deleteDraft = () =>
    refused
      ? refused.discard()
      : queueEdit({
          label: t('editor.unsentDeletion', wordsFor(stored)),
          method: 'DELETE',
          path: `/plans/${stored.id}`,
          shows: ['drafts', 'otherDrafts'].map((list) => ({
            ...inDrafts,
            list,
            drop: stored.id,
          })),
        });

  return {refusal: refused?.error, saveDraft, deleteDraft};
}
