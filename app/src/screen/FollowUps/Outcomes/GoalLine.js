import {View} from 'react-native';
import {layout, sizes} from '../../../assets/styles';
import {Icon, Text} from '../../../components';
import {useToday} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {aimWords, dotted} from '../../../utils/followUpWords';
import {formatDate} from '../../../utils/format';
import UnsentMark from '../_Partials/UnsentMark';

const LOOKS = {
  open: {icon: 'flag-outline', tone: 'info'},
  late: {icon: 'flag-outline', tone: 'warning'},
  met: {icon: 'check-circle-outline', tone: 'success'},
  dropped: {icon: 'close-circle-outline', tone: 'muted'},
};

/** `brief` leaves out the measure and the date, unless the goal is late or closed. */
export default function GoalLine({goal, brief}) {
  const {t} = useTranslation('followUps');
  const today = useToday();
  const state =
    goal.state === 'open' && goal.date && goal.date < today
      ? 'late'
      : goal.state;
  const {icon, tone} = LOOKS[state];
  const about = dotted([
    state !== 'open' &&
      t(`goal.standing.${state}`, {
        date: formatDate(goal.closedAt ?? goal.date),
      }),
    !brief && aimWords(state === 'open' ? goal : {...goal, date: null}),
  ]);
  return (
    <View style={[layout.columns, layout.tight]}>
      <Icon name={icon} tone={tone} size={sizes.iconSmall} />
      <View style={layout.fill}>
        <Text
          variant={brief ? 'caption' : 'body'}
          numberOfLines={brief ? 2 : undefined}
        >
          {goal.text}
        </Text>
        {about ? (
          <Text variant="caption" tone={state === 'open' ? 'muted' : tone}>
            {about}
          </Text>
        ) : null}
        {goal.unsent && <UnsentMark state={goal.unsent} />}
      </View>
    </View>
  );
}
