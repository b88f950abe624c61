import groupBy from 'lodash/groupBy';
import {sessionEntry} from '#domain/history/timeline.js';
import {Banner, Button, List, Row, Screen, useConfirm} from '../../components';
import {useLosses} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {formatAs, formatDateTime} from '../../utils/format';
import {describeEntry} from '../History/describeEntry';

function entryWords(entry) {
  const day = formatAs('YYYY-MM-DD', entry.at);
  const {title, text, detail} = describeEntry(entry, day);
  const lines = [formatDateTime(entry.at), text, detail];
  return {title, subtitle: lines.filter(Boolean).join('\n')};
}

const WORDS = {
  patient: (_loss, t) => ({title: t('patient')}),
  text: ({field, text}, t) => ({title: t(`text.${field}`), subtitle: text}),
  entry: ({entry}) => entryWords(entry),
  session: ({session}) => entryWords(sessionEntry(session)),
  draft: ({title}, t) => ({title: t('draft'), subtitle: title}),
  photo: (_loss, t) => ({title: t('photo')}),
};

export default function ServerLosses({navigation}) {
  const {t} = useTranslation('losses');
  const confirm = useConfirm();
  const {losses, dismissLosses} = useLosses();
  const sections = Object.values(groupBy(losses, 'patientId')).map((data) => ({
    key: data[0].patientId,
    title: data[0].patientName ?? t('unnamed'),
    data,
  }));

  async function dismiss() {
    const isSure = await confirm({
      title: t('dismiss.title'),
      message: t('dismiss.message'),
      confirmTitle: t('dismiss.confirm'),
      destructive: true,
    });
    if (!isSure) return;
    await dismissLosses();
    navigation.goBack();
  }

  const hasLosses = losses.length > 0;
  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={
        hasLosses && <Button title={t('dismiss.action')} onPress={dismiss} />
      }
    >
      <List
        sections={sections}
        header={
          hasLosses && <Banner flush tone="warning" message={t('intro')} />
        }
        renderItem={({item}) => <Row {...WORDS[item.what](item, t)} />}
        empty={{icon: 'check-circle-outline', title: t('empty')}}
      />
    </Screen>
  );
}
