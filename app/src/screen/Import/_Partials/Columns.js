import {useState} from 'react';
import {View} from 'react-native';
import {COLUMN_FIELDS} from '#domain/import/headings.js';
import {layout} from '../../../assets/styles';
import {Icon, Row, SelectBox, Switch} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

/** What each column is read as. Closed, it names the columns that are left out. */
export default function Columns({
  list: {columns, hasHeadings, code},
  choices,
  choose,
}) {
  const {t} = useTranslation('patients');
  const [isOpen, setIsOpen] = useState(code === 'no-name-column');
  const fields = choices.columns ?? columns.map(({field}) => field);
  const shown = columns
    .map((column, index) => ({
      ...column,
      index,
      field: fields[index] ?? null,
      title: column.heading || t('import.column', {number: index + 1}),
    }))
    .filter(({heading, example}) => heading || example);
  const leftOut = shown
    .filter(({field, example}) => !field && example)
    .map(({title}) => title);
  const options = COLUMN_FIELDS.map((value) => ({
    value,
    label: t(`fields.${value}`),
  }));

  const match = (index) => (chosen) =>
    choose({columns: Object.assign([...fields], {[index]: chosen})});

  return (
    <>
      <Row
        icon="table-column"
        tone={leftOut.length > 0 ? 'warning' : undefined}
        title={t('import.matched', {
          matched: shown.filter(({field}) => field).length,
          count: shown.length,
        })}
        subtitle={
          leftOut.length > 0 &&
          t('import.leftOut', {columns: leftOut.join(', ')})
        }
        chevron={false}
        right={
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        }
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={[layout.padded, layout.stack]}>
          <Switch
            label={t('import.hasHeadings')}
            value={choices.headings ?? hasHeadings}
            onChange={(headings) => choose({headings})}
          />
          {shown.map(({index, title, example, field}) => (
            <SelectBox
              key={index}
              label={title}
              hint={example && t('import.example', {example})}
              options={[
                {value: null, label: t('import.notImported')},
                ...options,
              ]}
              value={field}
              onChange={match(index)}
            />
          ))}
        </View>
      )}
    </>
  );
}
