import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import {templateOf} from '#domain/plans/copies.js';
import {fold} from '#domain/search.js';
import {newId, useQueueEdit, useRecords} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

export function useTemplates() {
  const templates = useRecords('planTemplate');
  return useMemo(
    () => sortBy(templates, ({title}) => fold(title)),
    [templates],
  );
}

export function useTemplateEdits() {
  const {t} = useTranslation('plans');
  const queueEdit = useQueueEdit();
  return {
    keepTemplate(plan) {
      const template = {id: newId(), ...templateOf(plan)};
      return queueEdit({
        label: t('templates.unsentLabel', {title: plan.title}),
        method: 'POST',
        path: '/plan-templates',
        body: template,
        shows: [{kind: 'planTemplate', id: template.id, create: template}],
      });
    },
    dropTemplate: ({id, title}) =>
      queueEdit({
        label: t('templates.unsentDeletion', {title}),
        method: 'DELETE',
        path: `/plan-templates/${id}`,
        shows: [{kind: 'planTemplate', id, remove: true}],
      }),
  };
}
