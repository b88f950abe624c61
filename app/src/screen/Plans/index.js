import {Button, List, PatientStrip, Screen} from '../../components';
import {useRefresh} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import Missing from './_Partials/Missing';
import {DraftRow, PublishedRow} from './_Partials/PlanRows';
import {planHeadings} from './_Partials/timing';
import {usePatientPlans} from './_Partials/usePlans';

export default function PatientPlans({navigation, route}) {
  const {t} = useTranslation('plans');
  const {patientId} = route.params;
  const {patient, today, drafts, otherDrafts, isLoading} =
    usePatientPlans(patientId);
  const {onRefresh} = useRefresh();
  if (!patient) return <Missing title={t('list.title')} what="patient" />;

  const allDrafts = [...drafts, ...otherDrafts];
  const sections = [
    {title: t('list.drafts'), data: allDrafts},
    {title: t('list.published'), data: planHeadings(patient.care, today)},
  ];
  return (
    <Screen
      title={t('list.title')}
      pinned={<PatientStrip patient={patient} />}
      scroll={false}
      footer={
        !patient.dischargedAt && (
          <Button
            title={t('newPlan')}
            onPress={() => navigation.navigate('PlanEditor', {patientId})}
          />
        )
      }
    >
      <List
        sections={sections}
        loading={isLoading}
        onRefresh={onRefresh}
        renderItem={({item, section}) =>
          section.data === allDrafts ? (
            <DraftRow patientId={patientId} draft={item} />
          ) : (
            <PublishedRow patientId={patientId} heading={item} />
          )
        }
        empty={{
          icon: 'clipboard-text-outline',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
        }}
      />
    </Screen>
  );
}
