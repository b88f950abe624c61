import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import {templateOf, wholeTemplate} from '#domain/plans/templates.js';
import {fold} from '#domain/search.js';
import {newId, useQueueEdit, useRecord, useRecords} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import useRefusedEdit from './useRefusedEdit';

const kind = 'planTemplate';

export function useTemplates() {
  const templates = useRecords(kind);
  return useMemo(
    () => sortBy(templates.map(wholeTemplate), ({title}) => fold(title)),
    [templates],
  );
}

export function useTemplate(id) {
  const template = useRecord(kind, id);
  return useMemo(() => template && wholeTemplate(template), [template]);
}

/** Saves and deletes templates through the outbox. `stored` is the one being edited, if any. */
export function useTemplateEdits(stored) {
  const {t} = useTranslation('plans');
  const queueEdit = useQueueEdit();
  const refused = useRefusedEdit('templateId', stored?.id);

  /** Work that cannot go into the stored template becomes a template of its own. */
  async function saveTemplate(plan, readBase) {
    const isEdit = stored && !refused;
    const id = isEdit ? stored.id : newId();
    const template = templateOf(plan);
    await queueEdit({
      label: t('templates.unsentLabel', {title: plan.title}),
      method: isEdit ? 'PUT' : 'POST',
      path: isEdit ? `/plan-templates/${id}` : '/plan-templates',
      body: isEdit ? {...template, base: readBase()} : {...template, id},
      shows: [{kind, id, create: {...template, id}, set: template}],
      fix: {name: 'TemplateEditor', params: {templateId: id}},
    });
    await refused?.discard();
  }

  const dropTemplate = ({id, title}) =>
    queueEdit({
      label: t('templates.unsentDeletion', {title}),
      method: 'DELETE',
      path: `/plan-templates/${id}`,
      shows: [{kind, id, remove: true}],
    });

  return {refusal: refused?.error, saveTemplate, dropTemplate};
}
