import {StyleSheet, View} from 'react-native';
import {holdOn} from '#domain/care/index.js';
import {needsReview} from '#domain/patients/contraindications.js';
import {layout, space} from '../../../assets/styles';
import {Banner, Button, CallButton, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay, formatRecent} from '../../../utils/format';

function ReviewRequest({patient, actions}) {
  const {t} = useTranslation('patients');
  const before = patient.reviewedContraindications || t('profile.noneRecorded');
  return (
    <View style={[layout.stack, styles.review]}>
      <View>
        <Text variant="label" tone="danger">
          {t('review.request')}
        </Text>
        <Text variant="caption">{t('review.before', {before})}</Text>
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

function HoldNotice({patient, hold, actions}) {
  const {t} = useTranslation('patients', {keyPrefix: 'hold'});
  const {holdReceivedAt} = patient;
  return (
    <Banner
      flush
      tone="warning"
      icon="flash-off"
      title={t('title')}
      message={
        hold.until
          ? t('untilNewPlan', {date: formatDay(hold.until)})
          : t('since', {date: formatDay(hold.from)})
      }
    >
      <Text variant="label" tone={holdReceivedAt ? 'success' : 'danger'}>
        {holdReceivedAt
          ? t('received', {time: formatRecent(holdReceivedAt)})
          : t('notReceived')}
      </Text>
      <View style={[layout.wrap, styles.buttons]}>
        {!holdReceivedAt && (
          <CallButton patient={patient} variant="solid" tone="warning" />
        )}
        <Button
          compact
          variant="outline"
          tone="warning"
          {...actions.liftHold}
          icon={undefined}
        />
      </View>
    </Banner>
  );
}

/** What a therapist must see before anything else. */
export default function Cautions({patient, today, actions}) {
  const {t} = useTranslation('patients');
  const hold = holdOn(patient.care, today);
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
      {hold && <HoldNotice {...{patient, hold, actions}} />}
    </>
  );
}

const styles = StyleSheet.create({
  review: {marginTop: space.sm},
  buttons: {marginTop: space.xs},
});
