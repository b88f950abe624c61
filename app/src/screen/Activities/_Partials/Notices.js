import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, space} from '../../../assets/styles';
import {Icon, Tappable, Text} from '../../../components';
import useActivityNotices from '../../../hook/useActivityNotices';
import {useTranslation} from '../../../hook/useTranslation';
import NoticeCard, {headingOf} from './NoticeCard';
import useMarkSeen from './useMarkSeen';

function NoticeCards({notices, ...props}) {
  const markSeen = useMarkSeen();
  const dismiss = (notice) =>
    notice.kind === 'reminder'
      ? markSeen.reminder(notice.activity, props.situation.now)
      : markSeen.notice(notice);
  return notices.map((notice) => (
    <NoticeCard
      key={notice.id}
      notice={notice}
      onSeen={() => dismiss(notice)}
      {...props}
    />
  ));
}

/** The changes to one activity that wait for an answer. */
export function NoticesOf({activityId, otherwise, ...props}) {
  const notices = useActivityNotices().filter(
    (notice) => notice.activityId === activityId,
  );
  if (notices.length === 0) return otherwise;
  return (
    <View style={layout.tight}>
      <NoticeCards notices={notices} {...props} />
    </View>
  );
}

function Folded({notices, ...props}) {
  const {t} = useTranslation('activities');
  const [isOpen, setOpen] = useState(false);
  const [first] = notices;
  const count = t('notice.count', {count: notices.length});
  const latest = `${headingOf(first)}: ${first.activity.title}`;
  return (
    <View style={layout.tight}>
      <Tappable
        label={`${count}. ${latest}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[layout.row, styles.line]}
      >
        <Text variant="label" tone="info">
          {count}
        </Text>
        <Text variant="caption" numberOfLines={1} style={layout.fill}>
          {isOpen ? null : latest}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="info" />
      </Tappable>
      {isOpen && <NoticeCards notices={notices} {...props} />}
    </View>
  );
}

/** All notices behind one line, so that they never push the activities out of sight. */
export function NoticeLine(props) {
  const notices = useActivityNotices();
  return notices.length > 0 && <Folded notices={notices} {...props} />;
}

const styles = StyleSheet.create({
  line: {
    paddingLeft: space.inset,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.blueTint,
  },
});
