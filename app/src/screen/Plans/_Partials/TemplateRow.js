import uniq from 'lodash/uniq';
import {Row, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {joined, nameOf} from '../../../utils/planWords';
import StatusBadge from './StatusBadge';

export default function TemplateRow({template, onChoose, ...row}) {
  const {t} = useTranslation('plans');
  const {title, weeks, phases, items} = template;
  return (
    <Row title={title} onPress={() => onChoose(template)} {...row}>
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {joined([
          weeks && t('weeks', {count: weeks}),
          phases.length > 0 && t('phases.count', {count: phases.length}),
          uniq(items.map(nameOf)).join(', '),
        ])}
      </Text>
      {template.unsent === 'refused' && <StatusBadge status="refused" />}
    </Row>
  );
}
