import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {planDraft} from '#domain/plans/schemas.js';
import {useToast} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {usePublishPlanMutation} from '../../../services/plans';

/**
 * Publishes `live.draft`, after `prepare`, and closes `screens` screens. Publishing
 * changes the records, so `shown` stops following them while the screen closes.
 */
export default function usePublishing(live, {screens, prepare}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const toast = useToast();
  const [publishPlan] = usePublishPlanMutation();
  const [frozen, setFrozen] = useState(null);
  const [error, setError] = useState(null);

  async function start(choices) {
    const {draft} = live;
    const seen = planDraft.parse(draft);
    setFrozen(live);
    setError(null);
    try {
      await prepare?.();
      await publishPlan({id: draft.id, seen, ...choices}).unwrap();
    } catch (refusal) {
      setError(refusal);
      setFrozen(null);
      return;
    }
    toast(t('review.published'));
    if (navigation.isFocused()) navigation.pop(screens);
  }

  return {
    shown: frozen ?? live,
    publishing: {start, error, isBusy: frozen !== null, isSaved: !prepare},
  };
}
