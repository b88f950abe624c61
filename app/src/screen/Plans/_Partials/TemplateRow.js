import {Row, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {joined, nameOf} from '../../../utils/planWords';

export default function TemplateRow({template, onChoose, ...row}) {
  const {t} = useTranslation('plans');
  const {title, weeks, items} = template;
  return (
    <Row title={title} onPress={() => onChoose(template)} {...row}>
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {joined([
          weeks && t('weeks', {count: weeks}),
          items.map(nameOf).join(', '),
        ])}
      </Text>
    </Row>
  );
}
