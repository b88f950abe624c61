import {useMemo, useState} from 'react';
import {ALL_ELECTROTHERAPY, openHolds} from '#domain/care/index.js';
import {needsReview} from '#domain/patients/contraindications.js';
import {
  Banner,
  Button,
  EmptyState,
  FieldError,
  PatientStrip,
  Screen,
  Text,
  useToast,
} from '../../components';
import useServerAccess from '../../hook/useServerAccess';
import {useTranslation} from '../../hook/useTranslation';
import {useActOnPatientMutation} from '../../services/patients';
import {heldName} from '../../utils/careWords';
import withCase from '../PatientProfile/withCase';
import ChangeEffect from '../Progress/ChangeEffect';

function Release({patient: live, today, navigation, route}) {
  const {t} = useTranslation('care', {keyPrefix: 'release'});
  const {holdId} = route.params;
  const toast = useToast();
  const {whyNotOnline} = useServerAccess();
  const [act, {error}] = useActOnPatientMutation();
  // The release changes the record, and the screen must not follow while it closes.
  const [frozen, setFrozen] = useState(null);
  const patient = frozen ?? live;
  const hold = openHolds(patient.care).find(({id}) => id === holdId);
  const planItemId = holdId === ALL_ELECTROTHERAPY ? undefined : holdId;
  const change = useMemo(() => ({kind: 'release', planItemId}), [planItemId]);

  async function release() {
    setFrozen(live);
    const answer = await act({
      patientId: patient.id,
      action: 'lift-hold',
      body: {planItemId},
    });
    if (answer.error) return setFrozen(null);
    toast(t('done'));
    navigation.goBack();
  }

  const footer = hold && (
    <>
      <FieldError message={error?.message} />
      <Button
        title={t('title')}
        loading={frozen !== null}
        disabledReason={whyNotOnline}
        onPress={release}
      />
    </>
  );
  return (
    <Screen
      noTyping
      padded
      title={t('heading')}
      pinned={<PatientStrip patient={patient} />}
      footer={footer}
    >
      {hold ? (
        <>
          <Text>{t('consequence', {name: heldName(hold)})}</Text>
          {hold.type === 'electro' && patient.contraindications ? (
            <Banner
              tone="danger"
              icon="alert-octagon"
              title={t(
                needsReview(patient, today)
                  ? 'unreviewed'
                  : 'contraindications',
              )}
              message={patient.contraindications}
            />
          ) : null}
          <ChangeEffect patient={patient} change={change} />
        </>
      ) : (
        <EmptyState icon="check-circle-outline" title={t('done')} />
      )}
    </Screen>
  );
}

export default withCase(Release);
