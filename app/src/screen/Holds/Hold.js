import {useMemo, useState} from 'react';
import {holdChoices} from '#domain/care/hold-choices.js';
import {ALL_ELECTROTHERAPY} from '#domain/care/index.js';
import {
  Banner,
  Button,
  Chips,
  EmptyState,
  PatientStrip,
  Screen,
  Text,
  useToast,
} from '../../components';
import {useIsOnline} from '../../hook/data';
import {useCareFacts, useQueueHold} from '../../hook/useCareChange';
import {useTranslation} from '../../hook/useTranslation';
import {heldName} from '../../utils/careWords';
import withCase from '../PatientProfile/withCase';
import ChangeEffect from '../Progress/ChangeEffect';

function useChoices(patient, wantedId) {
  const {today, plans} = useCareFacts(patient);
  const choices = useMemo(
    () => plans && holdChoices(patient.care, plans, today),
    [patient.care, plans, today],
  );
  const [chosenId, choose] = useState(wantedId);
  const chosen = choices?.find(({itemIds}) =>
    chosenId ? itemIds.includes(chosenId) : choices.length === 1,
  );
  return {choices, chosen, choose};
}

/**
 * `target` is the id of an item, or 'electrotherapy'. With `isForContraindications`,
 * it asks whether electrotherapy may go on under the text that was just saved.
 */
function Hold({patient: live, navigation, route}) {
  const {t} = useTranslation('care', {keyPrefix: 'hold'});
  const {target, isForContraindications} = route.params;
  const toast = useToast();
  const isOnline = useIsOnline();
  const queueHold = useQueueHold(live);
  // The hold changes the record, and the screen must not follow while it closes.
  const [frozen, setFrozen] = useState(null);
  const patient = frozen ?? live;
  const {choices, chosen, choose} = useChoices(patient, target);
  const planItemId = chosen?.id === ALL_ELECTROTHERAPY ? undefined : chosen?.id;
  const change = useMemo(() => ({kind: 'hold', planItemId}), [planItemId]);

  async function hold() {
    setFrozen(live);
    try {
      await queueHold(planItemId);
    } catch (error) {
      setFrozen(null);
      return toast(error.message, {tone: 'danger'});
    }
    toast(t(isOnline ? 'done' : 'doneOffline', {name: heldName(chosen)}));
    navigation.goBack();
  }

  const footer = choices?.length > 0 && (
    <>
      <Button
        tone="danger"
        title={t(chosen && !planItemId ? 'electrotherapy' : 'item')}
        loading={frozen !== null}
        disabledReason={chosen ? undefined : t('chooseFirst')}
        onPress={hold}
      />
      {isForContraindications && (
        <Button
          variant="text"
          title={t('keep')}
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );
  return (
    <Screen
      noTyping
      padded
      title={t('title')}
      pinned={<PatientStrip callable patient={patient} />}
      loading={!choices}
      footer={footer}
    >
      {choices?.length === 0 && (
        <EmptyState icon="hand-back-left-outline" title={t('nothing')} />
      )}
      {isForContraindications ? (
        <Banner
          tone="danger"
          icon="alert-octagon"
          title={t('stillScheduled')}
          message={patient.contraindications}
        />
      ) : (
        <Chips
          label={t('what')}
          options={(choices ?? []).map((each) => ({
            value: each.id,
            label: each.name ? heldName(each) : t('all'),
          }))}
          value={chosen?.id}
          onChange={choose}
        />
      )}
      {chosen && (
        <>
          <Text>{t('consequence', {name: heldName(chosen)})}</Text>
          <ChangeEffect patient={patient} change={change} />
          {!isOnline && <Banner tone="warning" message={t('offline')} />}
        </>
      )}
    </Screen>
  );
}

export default withCase(Hold);
