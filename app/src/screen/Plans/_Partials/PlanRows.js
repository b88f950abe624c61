import {useNavigation} from '@react-navigation/native';
import {Row} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {titleOf} from '../../../utils/planWords';
import StatusBadge from './StatusBadge';

export function DraftRow({patientId, draft}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  return (
    <Row
      title={titleOf(draft)}
      subtitle={t('itemCount', {count: draft.items.length})}
      right={<StatusBadge status={draft.unsent ?? 'draft'} />}
      onPress={() =>
        navigation.navigate('PlanEditor', {patientId, planId: draft.id})
      }
    />
  );
}

export function PublishedRow({patientId, heading}) {
  const navigation = useNavigation();
  return (
    <Row
      title={heading.title}
      subtitle={heading.timing}
      right={<StatusBadge status={heading.status} />}
      onPress={() =>
        navigation.navigate('PlanDetail', {patientId, planId: heading.id})
      }
    />
  );
}
