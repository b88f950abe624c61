import {StyleSheet, View} from 'react-native';
import {minutesRun} from '#domain/progress/days.js';
import {isFlagged} from '#domain/sessions/alerts.js';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {Card, Icon, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {doseOf, fieldText, joined} from '../../../utils/planWords';
import {alertTitle, minutes, painChange} from '../../../utils/sessionWords';

const STATE_ICONS = {
  done: 'check',
  'not-done': 'close',
  missed: 'close',
  due: 'clock-outline',
  upcoming: 'calendar-blank-outline',
};

function footerLook(state, session) {
  if (session && isFlagged(session)) {
    return {icon: 'alert-circle', tone: 'inverse', ground: styles.flagged};
  }
  const icon = STATE_ICONS[state];
  return state === 'done'
    ? {icon, tone: 'inverse', ground: layout.onBlue}
    : {icon, tone: 'muted', ground: styles.open};
}

/** One entry of a day's agenda. Its footer turns blue when done, and red when flagged. */
export default function ItemCard({item, session, state, extra, onPress}) {
  const {t} = useTranslation('progress');
  const {icon, tone, ground} = footerLook(state, session);
  const outcome = joined([
    t(`states.${state}`),
    extra && t('extra'),
    session?.overCurrent && alertTitle('over-current'),
    session?.deviceRuns.length && minutes(minutesRun([session])),
    session && painChange(session),
  ]);
  return (
    <Card flush onPress={session && onPress}>
      <View style={[layout.row, styles.body]}>
        <View style={layout.fill}>
          <Text variant="strong">{item.name}</Text>
          <Text variant="caption" tone="muted">
            {joined([doseOf(item), fieldText('side', item.side)])}
          </Text>
          {session?.comment ? (
            <Text variant="caption" numberOfLines={2}>
              {t('quoted', {text: session.comment})}
            </Text>
          ) : null}
        </View>
        {session && <Icon name="chevron-right" tone="muted" />}
      </View>
      <View style={[styles.footer, ground]}>
        <Icon name={icon} tone={tone} size={sizes.iconSmall} />
        <Text variant="label" tone={tone} style={layout.shrink}>
          {outcome}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {paddingVertical: space.sm, paddingHorizontal: space.inset},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.inset,
  },
  open: {backgroundColor: colors.surface},
  flagged: {backgroundColor: colors.redText},
});
