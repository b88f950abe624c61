import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {
  ChipsField,
  DateField,
  Row,
  Section,
  Text,
  TextField,
  TimeField,
  WeekdaysField,
} from '../../../components';
import {useNow, useToday} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatTime} from '../../../utils/format';
import {TIMINGS} from './reminderForm';
import useStockTexts from './useStockTexts';

function TimingFields({control, timeZone}) {
  const {t} = useTranslation('reminders');
  const timing = useWatch({control, name: 'timing'});
  const today = useToday(timeZone);
  const now = useNow();
  const zoneHint =
    formatTime(now, timeZone) === formatTime(now)
      ? undefined
      : t('compose.zoneHint', {
          zone: timeZone.replace(/_/g, ' '),
          time: formatTime(now, timeZone),
        });
  const time = {control, label: t('compose.time'), hint: zoneHint};
  return (
    <>
      <ChipsField
        control={control}
        name="timing"
        label={t('compose.timing')}
        options={TIMINGS.map((value) => ({
          value,
          label: t(`compose.timings.${value}`),
        }))}
      />
      {timing === 'later' && (
        <>
          <DateField
            control={control}
            name="date"
            label={t('compose.date')}
            min={today}
          />
          <TimeField name="time" {...time} />
        </>
      )}
      {timing === 'repeat' && (
        <>
          <WeekdaysField
            control={control}
            name="repeat.days"
            label={t('compose.days')}
          />
          <TimeField name="repeat.time" {...time} />
          <DateField
            control={control}
            name="repeat.until"
            label={t('compose.until')}
            hint={t('compose.untilHint')}
            min={today}
          />
        </>
      )}
    </>
  );
}

export default function ComposeFields({form, patient}) {
  const {t} = useTranslation('reminders');
  const navigation = useNavigation();
  const stockTexts = useStockTexts();
  const isBlank = useWatch({
    control: form.control,
    name: 'text',
    compute: (text) => !text.trim(),
  });
  const pick = (text) =>
    form.setValue('text', text, {shouldDirty: true, shouldValidate: true});
  return (
    <>
      <View style={[layout.padded, layout.loose]}>
        <TextField
          multiline
          control={form.control}
          name="text"
          label={t('compose.text')}
          placeholder={t('compose.placeholder')}
        />
        <TimingFields control={form.control} timeZone={patient.timeZone} />
      </View>
      {/* Offered only for a blank message, so that a tap never replaces typed text. */}
      {isBlank && (
        <Section
          flush
          title={t('stock.title')}
          action={{
            title: t('edit'),
            label: t('stock.edit'),
            onPress: () => navigation.navigate('StockTexts'),
          }}
        >
          {stockTexts.map((text) => (
            <Row
              key={text}
              icon="text-box-plus-outline"
              label={text}
              chevron={false}
              onPress={() => pick(text)}
            >
              <Text>{text}</Text>
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}
