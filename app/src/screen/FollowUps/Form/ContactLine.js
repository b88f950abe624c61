import {memo, useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {CHANNELS} from '#domain/follow-ups/schemas.js';
import {layout} from '../../../assets/styles';
import {ChipsField, DateField, Icon, Tappable, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {dotted} from '../../../utils/followUpWords';
import {formatDay} from '../../../utils/format';
import {CHANNEL_ICONS} from '../_Partials/words';

/** The channel and the date, which are mostly right already, folded into one line. */
function ContactLine({control, today}) {
  const {t} = useTranslation('followUps');
  const [channel, date] = useWatch({control, name: ['channel', 'date']});
  const {errors} = useFormState({control, name: 'date'});
  const [isAsked, setAsked] = useState(false);
  const isOpen = isAsked || Boolean(errors.date);
  const words = dotted([
    t(`channels.${channel}`),
    date === today ? t('today') : date && formatDay(date),
  ]);
  return (
    <View style={layout.stack}>
      <Tappable
        label={t('form.contactLine', {words})}
        aria-expanded={isOpen}
        onPress={() => setAsked(!isOpen)}
        style={layout.row}
      >
        <Icon name={CHANNEL_ICONS[channel]} tone="info" />
        <Text style={layout.fill}>{words}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Tappable>
      {isOpen && (
        <>
          <ChipsField
            control={control}
            name="channel"
            label={t('fields.channel')}
            options={CHANNELS.map((value) => ({
              value,
              label: t(`channels.${value}`),
            }))}
          />
          <DateField
            control={control}
            name="date"
            label={t('fields.date')}
            max={today}
          />
        </>
      )}
    </View>
  );
}

export default memo(ContactLine);
