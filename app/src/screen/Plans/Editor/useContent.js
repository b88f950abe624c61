import {useMemo, useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {
  isOverfull,
  outOfPhase,
  roomIn,
  splitAt,
  withPhaseAdded,
  withTemplateAdded,
  withoutPhase,
} from '#domain/plans/phase-edits.js';
import {isInPhase} from '#domain/plans/phases.js';
import {useToast} from '../../../components';
import {newId} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {fullText} from '../../../utils/planWords';
import {contentValues, itemValues, lacksDose} from './values';

const QUIETLY = {shouldFocus: false};
const DIRTY = {shouldDirty: true};

/** The form's phases and items, which of them are shown, and what can be done with them. */
export default function useContent(form, {reveal, firstPhase}) {
  const {t} = useTranslation('plans');
  const toast = useToast();
  const {control} = form;
  const keyName = 'fieldKey';
  const {
    fields: items,
    insert,
    remove,
    swap,
    replace: replaceItems,
  } = useFieldArray({control, name: 'items', keyName});
  const {fields: phases, replace: replacePhases} = useFieldArray({
    control,
    name: 'phases',
    keyName,
  });
  const [chosenPhase, setPhase] = useState(firstPhase);
  const phase = Math.max(0, Math.min(chosenPhase, phases.length - 1));
  const [isPhaseOpen, setPhaseOpen] = useState(false);
  const [openIds, setOpenIds] = useState(() =>
    items.length === 1 ? [items[0].id] : [],
  );
  /** The item that was taken out last, and its place, while that can be undone. */
  const [removed, setRemoved] = useState(null);

  const actions = useMemo(() => {
    const {getValues, setValue} = form;
    const all = () => getValues('items');
    const indexOf = (id) => all().findIndex((item) => item.id === id);
    const inThisPhase = (item) => ({
      ...item,
      phases: getValues('phases').length > 0 ? [phase] : null,
    });

    function fits(plan) {
      if (!isOverfull(plan)) return true;
      toast(fullText(), {tone: 'danger'});
      return false;
    }

    function show(index, ids = []) {
      setPhase(index);
      setOpenIds(ids);
      setRemoved(null);
    }

    const close = (id) =>
      setOpenIds((open) => open.filter((each) => each !== id));

    function putIn(index, added) {
      const isRoom = fits({...getValues(), items: [...all(), ...added]});
      if (isRoom) insert(index, added, QUIETLY);
      return isRoom;
    }

    function putInOpen(index, item) {
      if (!putIn(index, [item])) return;
      show(phase, [item.id]);
      reveal(item.id);
    }

    function restructure(plan) {
      if (!fits(plan)) return false;
      form.clearErrors();
      replacePhases(plan.phases);
      replaceItems(plan.items);
      return true;
    }

    return {
      showPhase: (index) => show(index),
      openPhase: () => setPhaseOpen(true),
      open(id) {
        setOpenIds((open) => [...open, id]);
        reveal(id);
      },
      close,
      showFaults(errors) {
        const ids = all()
          .filter((_item, index) => errors.items?.[index])
          .map(({id}) => id);
        setOpenIds((open) => [...new Set([...open, ...ids])]);
        const faulty = getValues('phases').findIndex(
          (_phase, index) => errors.phases?.[index],
        );
        if (faulty >= 0) setPhase(faulty);
        if (errors.phases || errors.weeks) setPhaseOpen(true);
      },
      forgetRemoved: () => setRemoved(null),

      room: () => roomIn(getValues(), phase),
      /** One item that still needs its dose opens. */
      add(added) {
        const values = added.map((item) => inThisPhase(itemValues(item)));
        const [first] = values;
        if (values.length === 1 && lacksDose(first)) {
          putInOpen(all().length, first);
        } else if (putIn(all().length, values)) {
          show(phase);
        }
      },
      duplicate(id) {
        const index = indexOf(id);
        putInOpen(index + 1, {...all()[index], id: newId(), lineage: ''});
      },
      split(id) {
        const index = indexOf(id);
        const [before, after] = splitAt(
          all()[index],
          getValues('phases'),
          phase,
        );
        const later = {...after, id: newId()};
        const split = [...all()];
        split.splice(index, 1, before, later);
        if (!restructure({...getValues(), items: split})) return;
        show(phase, [later.id]);
        reveal(later.id);
      },
      move(id, step) {
        const shown = all().filter((item) => isInPhase(item, phase));
        const neighbour =
          shown[shown.findIndex((item) => item.id === id) + step];
        if (neighbour) swap(indexOf(id), indexOf(neighbour.id));
      },
      /** Takes it out of this phase only, if it runs in others too. */
      remove(id) {
        const index = indexOf(id);
        const item = {...all()[index]};
        const rest =
          isInPhase(item, phase) &&
          outOfPhase(item, getValues('phases'), phase);
        if (rest) setValue(`items.${index}.phases`, rest.phases, DIRTY);
        else remove(index);
        close(id);
        setRemoved({item, index});
      },
      bringBack({item, index}) {
        const kept = indexOf(item.id);
        if (kept >= 0) setValue(`items.${kept}.phases`, item.phases, DIRTY);
        else putIn(Math.min(index, all().length), [item]);
        setRemoved(null);
      },

      /** A simple plan becomes the first of two phases. */
      addPhase() {
        const blank = (number, weeks) => ({
          title: t('phases.numbered', {number}),
          weeks,
          advice: '',
        });
        const plan = getValues();
        const phased =
          plan.phases.length > 0
            ? plan
            : withPhaseAdded(plan, blank(1, plan.weeks));
        const count = phased.phases.length;
        restructure(withPhaseAdded(phased, blank(count + 1, '2')));
        show(phased === plan ? count : 0);
        setPhaseOpen(true);
      },
      removePhase() {
        const plan = getValues();
        if (plan.phases.length === 1) {
          setValue('weeks', plan.phases[0].weeks, DIRTY);
        }
        restructure(withoutPhase(plan, phase));
        show(Math.max(0, phase - 1));
      },

      /** Adds to what is there, and overwrites nothing that was typed. */
      addTemplate(template) {
        const plan = getValues();
        const fresh = template.items.map((item) => ({...item, id: newId()}));
        const values = contentValues({...template, items: fresh});
        const takes = {
          title: !plan.title.trim(),
          weeks: !plan.items.length && !form.getFieldState('weeks').isDirty,
        };
        if (!restructure(withTemplateAdded(plan, values, phase))) return;
        for (const field of ['title', 'weeks']) {
          if (takes[field] && values[field])
            setValue(field, values[field], DIRTY);
        }
        // These still need their intensity cap.
        const uncapped = values.items.filter(({type}) => type === 'electro');
        show(
          phase,
          uncapped.map(({id}) => id),
        );
        if (uncapped.length > 0) reveal(uncapped[0].id);
      },
    };
  }, [
    form,
    phase,
    insert,
    remove,
    swap,
    replaceItems,
    replacePhases,
    reveal,
    t,
    toast,
  ]);

  return {items, phases, phase, isPhaseOpen, openIds, removed, actions};
}
