import groupBy from 'lodash/groupBy';
import {Banner, Button, List, Row, Screen, useConfirm} from '../../components';
import {useAccount, useLosses} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {lossWords} from './_Partials/lossWords';

export default function ServerLosses({navigation}) {
  const {t} = useTranslation('losses');
  const confirm = useConfirm();
  const {losses, dismissLosses} = useLosses();
  const {timeZone} = useAccount();
  const whose = ({patientId, patientName}) =>
    patientId ? (patientName ?? t('unnamed')) : t('own');
  const sections = Object.entries(groupBy(losses, 'patientId')).map(
    ([key, data]) => ({key, title: whose(data[0]), data}),
  );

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
        renderItem={({item}) => <Row {...lossWords(item, timeZone)} />}
        empty={{icon: 'check-circle-outline', title: t('empty')}}
      />
    </Screen>
  );
}
