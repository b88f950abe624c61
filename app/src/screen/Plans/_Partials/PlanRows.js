import {useNavigation} from '@react-navigation/native';
import {Row} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {titleOf} from '../../../utils/planWords';
import StatusBadge, {PlanBadges} from './StatusBadge';

export function DraftRow({patientId, draft}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  return (
    <Row
      title={titleOf(draft)}
      subtitle={draft.items && t('itemCount', {count: draft.items.length})}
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
      onPress={() =>
        navigation.navigate('PlanDetail', {patientId, planId: heading.id})
      }
    >
      <PlanBadges heading={heading} />
    </Row>
  );
}
