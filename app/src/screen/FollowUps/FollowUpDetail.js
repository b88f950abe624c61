import {useRoute} from '@react-navigation/native';
import unionBy from 'lodash/unionBy';
import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {View} from 'react-native';
import {amendmentCount} from '#domain/follow-ups/notes.js';
import {layout} from '../../assets/styles';
import {
  Banner,
  Button,
  Fact,
  PatientStrip,
  Screen,
  Section,
  Text,
} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {formatDateTime} from '../../utils/format';
import withCase from '../PatientProfile/withCase';
import InErrorDialog from './_Partials/InErrorDialog';
import NoteFacts from './_Partials/NoteFacts';
import UnsentMark from './_Partials/UnsentMark';
import useFollowUps from './useFollowUps';

function EarlierVersions({versions}) {
  const {t} = useTranslation('followUps');
  return versions
    .map((version) => (
      <Section
        key={version.number}
        title={
          version.number === 1
            ? t('detail.original')
            : t('detail.version', {number: version.number})
        }
      >
        <NoteFacts note={version} />
        <Fact
          label={t('detail.replacedBecause')}
          value={version.replacedBecause}
        />
        <Text variant="caption" tone="muted">
          {t('detail.savedAt', {time: formatDateTime(version.savedAt)})}
        </Text>
      </Section>
    ))
    .reverse();
}

function FollowUpDetail({navigation, patient}) {
  const {t} = useTranslation('followUps');
  const {followUpId} = useRoute().params;
  const {followUp, fetchedVersions, isReady, waiting} = useFollowUps(
    patient.id,
    followUpId,
  );
  const [isMarking, setMarking] = useState(false);
  if (!isReady) return <Screen title={t('title')} {...waiting} />;

  const {enteredInErrorAt, errorReason, amendedAt, createdAt, unsent} =
    followUp;
  const versions = sortBy(
    unionBy(followUp.earlierVersions, fetchedVersions, 'number'),
    'number',
  );
  const missing = amendmentCount(followUp) - versions.length;
  const isRefused = unsent === 'refused';
  const canCorrect = !enteredInErrorAt && !isRefused;
  const amend = () =>
    navigation.navigate('FollowUpForm', {patientId: patient.id, followUpId});

  return (
    <Screen
      title={t('title')}
      pinned={<PatientStrip patient={patient} />}
      footer={
        canCorrect && (
          <View style={layout.tight}>
            <Button
              icon="pencil-outline"
              title={t('detail.amend')}
              onPress={amend}
            />
            <Button
              compact
              variant="text"
              tone="muted"
              title={t('inError.open')}
              onPress={() => setMarking(true)}
            />
          </View>
        )
      }
    >
      <View style={[layout.padded, layout.loose]}>
        {isRefused && (
          <Banner
            tone="danger"
            message={t('detail.refused')}
            action={{
              title: t('detail.openUnsent'),
              onPress: () => navigation.navigate('UnsentEdits'),
            }}
          />
        )}
        {enteredInErrorAt && (
          <Banner
            tone="danger"
            title={t('inError.mark')}
            message={[
              t('inError.markedAt', {time: formatDateTime(enteredInErrorAt)}),
              errorReason,
            ]
              .filter(Boolean)
              .join(' ')}
          />
        )}
        <NoteFacts note={followUp} />
        <Text variant="caption" tone="muted">
          {t(amendedAt ? 'detail.amendedAt' : 'detail.savedAt', {
            time: formatDateTime(amendedAt ?? createdAt),
          })}
        </Text>
        {unsent === 'waiting' && <UnsentMark state={unsent} />}
        {missing > 0 && (
          <Banner
            tone="muted"
            message={t('detail.missing', {count: missing})}
          />
        )}
      </View>
      <EarlierVersions versions={versions} />
      {isMarking && (
        <InErrorDialog
          patient={patient}
          followUp={followUp}
          onClose={() => setMarking(false)}
        />
      )}
    </Screen>
  );
}

export default withCase(FollowUpDetail);
