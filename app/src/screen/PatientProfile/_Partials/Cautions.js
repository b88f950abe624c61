import {StyleSheet, View} from 'react-native';
import {needsReview} from '#domain/patients/contraindications.js';
import {layout, space} from '../../../assets/styles';
import {Banner, Button, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import HoldNotices from '../../Holds/HoldNotices';

function ReviewRequest({patient, actions}) {
  const {t} = useTranslation('patients');
  const before = patient.reviewedContraindications || t('profile.noneRecorded');
  const isForOldPlan =
    patient.contraindications === patient.reviewedContraindications;
  return (
    <View style={[layout.stack, styles.review]}>
      <View>
        <Text variant="label" tone="danger">
          {t(isForOldPlan ? 'review.oldPlan' : 'review.request')}
        </Text>
        {!isForOldPlan && (
          <Text variant="caption">{t('review.before', {before})}</Text>
        )}
      </View>
      <View style={layout.wrap}>
        {actions.hold && (
          <Button compact tone="danger" {...actions.hold} icon={undefined} />
        )}
        <Button compact variant="outline" tone="danger" {...actions.review} />
      </View>
    </View>
  );
}

/** What a therapist must see before anything else. */
export default function Cautions({patient, today, actions}) {
  const {t} = useTranslation('patients');
  const isReviewDue = needsReview(patient, today);
  return (
    <>
      {patient.contraindications || isReviewDue ? (
        <Banner
          flush
          tone="danger"
          icon="alert-octagon"
          title={t('fields.contraindications')}
        >
          <Text selectable>
            {patient.contraindications || t('profile.noneRecorded')}
          </Text>
          {isReviewDue && <ReviewRequest {...{patient, actions}} />}
        </Banner>
      ) : null}
      <HoldNotices patient={patient} today={today} />
    </>
  );
}

const styles = StyleSheet.create({
  review: {marginTop: space.sm},
});
