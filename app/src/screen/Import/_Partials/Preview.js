import {View} from 'react-native';
import {DATE_ORDERS} from '#domain/import/dates.js';
import {layout} from '../../../assets/styles';
import {
  Banner,
  Button,
  Chips,
  IconButton,
  List,
  Row,
  Screen,
  Text,
} from '../../../components';
import useServerAccess from '../../../hook/useServerAccess';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDate} from '../../../utils/format';
import Columns from './Columns';

const SHOWN_DATES = ['birthDate', 'surgeryDate', 'dischargeDate'];
const SHOWN_TEXTS = [
  'phone',
  'hospitalNumber',
  'contactName',
  'contactPhone',
  'referrer',
  'site',
];

function Patient({patient}) {
  const {t} = useTranslation('patients');
  const fact = (field, value) =>
    value && t('import.fact', {label: t(`fields.${field}`), value});
  const facts = [
    patient.sex && t(`sexes.${patient.sex}`),
    ...SHOWN_DATES.map((field) =>
      fact(field, patient[field] && formatDate(patient[field])),
    ),
    ...SHOWN_TEXTS.map((field) => fact(field, patient[field])),
    fact('notes', patient.notes),
  ].filter(Boolean);
  return (
    <Row>
      <Text variant="strong">{patient.name}</Text>
      {patient.diagnosis ? (
        <Text variant="caption" numberOfLines={2}>
          {patient.diagnosis}
        </Text>
      ) : null}
      {patient.contraindications ? (
        <Text variant="caption" tone="danger">
          {fact('contraindications', patient.contraindications)}
        </Text>
      ) : null}
      {facts.length > 0 && (
        <Text variant="caption" tone="muted" numberOfLines={4}>
          {facts.join(' · ')}
        </Text>
      )}
    </Row>
  );
}

function Skipped({skipped: {row, name, reason, message}}) {
  const {t} = useTranslation('patients', {keyPrefix: 'import'});
  return (
    <Row
      icon={reason === 'duplicate' ? 'content-duplicate' : 'alert-outline'}
      tone={reason === 'duplicate' ? 'muted' : 'warning'}
      title={t(name ? 'namedRow' : 'row', {row, name})}
      subtitle={message}
    />
  );
}

const renderRow = ({item}) =>
  item.reason ? <Skipped skipped={item} /> : <Patient patient={item} />;
const keyOfRow = ({row}) => String(row);

/** Once it is answered, only the answer stays, and a tap on it asks again. */
function Spellings({spellings, chosen, choose}) {
  const {t} = useTranslation('patients', {keyPrefix: 'import'});
  const options = spellings
    .filter(({encoding}) => !chosen || encoding === chosen)
    .map(({encoding, sample}) => ({
      value: encoding,
      label: t('spelling', {sample, script: t(`codePages.${encoding}`)}),
    }));
  return (
    <>
      <Text>{t('whichSpelling')}</Text>
      <Chips
        label={t('whichSpelling')}
        options={options}
        value={chosen}
        onChange={(encoding) => choose({encoding: chosen ? null : encoding})}
      />
    </>
  );
}

function Questions({source, choices, list, choose, startAgain}) {
  const {t} = useTranslation('patients', {keyPrefix: 'import'});
  const {doubt, sheet, sheets, spellings, code} = list;
  return (
    <View style={[layout.padded, layout.stack]}>
      <View style={layout.row}>
        <Text variant="strong" numberOfLines={1} style={layout.fill}>
          {source.name ?? t('pasted')}
        </Text>
        <IconButton icon="close" label={t('changeList')} onPress={startAgain} />
      </View>
      {sheets.length > 1 && (
        <Chips
          label={t('sheet')}
          options={sheets.map((value) => ({value, label: value}))}
          value={choices.sheet ?? sheet}
          onChange={(name) =>
            choose({sheet: name, columns: null, headings: null, dates: null})
          }
        />
      )}
      {spellings && (
        <Spellings chosen={choices.encoding} {...{spellings, choose}} />
      )}
      {code === 'no-name-column' && <Banner message={t('needsNames')} />}
      {doubt && (
        <>
          <Text>{t('whichDate', {cell: doubt.cell})}</Text>
          <Chips
            label={t('dateOrder')}
            options={DATE_ORDERS.map((value, way) => ({
              value,
              label: t(`orders.${value}`, {
                date: formatDate(doubt.readings[way]),
              }),
            }))}
            value={choices.dates}
            onChange={(dates) => choose({dates})}
          />
        </>
      )}
    </View>
  );
}

export default function Preview(job) {
  const {t} = useTranslation('patients', {keyPrefix: 'import'});
  const {whyNotOnline} = useServerAccess();
  const {list, error, isReading, isStoring, store} = job;
  const {items = [], skipped = [], code} = list;
  const whyNot = code
    ? t(`waits.${code}`)
    : items.length === 0 && t('nothingNew');
  return (
    <Screen
      scroll={false}
      title={t('title')}
      footer={
        <>
          {error && <Banner tone="danger" message={error} />}
          <Button
            title={t('store', {count: items.length})}
            loading={isReading || isStoring}
            disabledReason={whyNot || whyNotOnline}
            onPress={store}
          />
        </>
      }
    >
      <List
        header={
          <>
            <Questions {...job} />
            <Columns {...job} />
          </>
        }
        sections={[
          {
            key: 'skipped',
            title: t('skipped', {count: skipped.length}),
            data: skipped,
          },
          {key: 'new', title: t('new', {count: items.length}), data: items},
        ]}
        keyExtractor={keyOfRow}
        renderItem={renderRow}
      />
    </Screen>
  );
}
