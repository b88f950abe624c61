import xor from 'lodash/xor';
import {useMemo, useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {MOST_ITEMS_A_PHASE as MOST_ITEMS} from '#domain/plans/limits.js';
import {useToast} from '../../../components';
import {newId} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {nameOf} from '../../../utils/planWords';
import {asText, itemValues} from './values';

const QUIETLY = {shouldFocus: false};

/** The plan's items, which of them are open, and what can be done with them. */
export default function useItems(form, reveal) {
  const {t} = useTranslation('plans');
  const toast = useToast();
  const {control, getValues, setValue} = form;
  const {fields, insert, remove, move} = useFieldArray({
    control,
    name: 'items',
    keyName: 'fieldKey',
  });
  const [openIds, setOpenIds] = useState(() =>
    fields.length === 1 ? [fields[0].id] : [],
  );

  const actions = useMemo(() => {
    const all = () => getValues('items');
    const indexOf = (id) => all().findIndex((item) => item.id === id);

    function putIn(index, items) {
      const fits = all().length + items.length <= MOST_ITEMS;
      if (fits) insert(index, items, QUIETLY);
      else toast(t('editor.full', {count: MOST_ITEMS}), {tone: 'danger'});
      return fits;
    }

    function putInOpen(index, item) {
      if (!putIn(index, [item])) return;
      setOpenIds([item.id]);
      reveal([item.id]);
    }

    return {
      open: (ids) => setOpenIds((open) => [...new Set([...open, ...ids])]),
      closeAll: () => setOpenIds([]),
      toggle: (id) => setOpenIds((open) => xor(open, [id])),
      add(type) {
        const name = type === 'electro' ? t('types.electro') : '';
        putInOpen(all().length, itemValues({type, name}));
      },
      duplicate(id) {
        const index = indexOf(id);
        putInOpen(index + 1, {...all()[index], id: newId()});
      },
      move: (id, step) => move(indexOf(id), indexOf(id) + step),
      remove(id) {
        const index = indexOf(id);
        const item = all()[index];
        remove(index);
        const undo = () => putIn(Math.min(index, all().length), [item]);
        toast(t('editor.removed', {name: nameOf(item)}), {
          action: {title: t('editor.undo'), onPress: undo},
        });
      },
      /** Adds to what is there, and overwrites nothing that was typed. */
      addTemplate(template) {
        const items = template.items.map(itemValues);
        if (!putIn(all().length, items)) return;
        for (const field of ['title', 'weeks']) {
          const isUntouched =
            field === 'title'
              ? !getValues(field).trim()
              : all().length === items.length &&
                !form.getFieldState(field).isDirty;
          if (isUntouched && template[field]) {
            setValue(field, asText(template[field]), {shouldDirty: true});
            form.clearErrors(field);
          }
        }
        // These still need their intensity cap.
        setOpenIds(
          items.filter(({type}) => type === 'electro').map(({id}) => id),
        );
      },
    };
  }, [form, getValues, setValue, insert, remove, move, reveal, t, toast]);

  return {fields, openIds, actions};
}
