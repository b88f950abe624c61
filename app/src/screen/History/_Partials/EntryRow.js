import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, radius, sizes, space, tints} from '../../../assets/styles';
import {Badge, Icon, Photo, Row, Text} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import useOpenDocument from '../../../hook/useOpenDocument';
import {useTranslation} from '../../../hook/useTranslation';
import {formatAs, formatShortDate, formatTime} from '../../../utils/format';
import {describeEntry} from '../describeEntry';

const SURELY_SHOWN = 100;
const DISC = sizes.icon + space.sm;

/** `dated` shows the day, for a list that has no day headings. */
function EntryRow({entry, patientId, dated, ruled}) {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const {at, data, unsent, passages = []} = entry;
  const {
    icon,
    tone,
    title,
    detail,
    text,
    isQuiet,
    isStruck,
    isWhole,
    photoUrl,
    opens,
    prints,
  } = describeEntry(entry, formatAs('YYYY-MM-DD', at));
  const openDocument = useOpenDocument();
  const open = () =>
    prints
      ? openDocument(prints)
      : navigation.navigate(opens[0], {patientId, ...opens[1]});
  // A passage that the row shows anyway is not said twice.
  const shown = [title, text?.slice(0, SURELY_SHOWN), detail].join(' ');
  const unseen = passages.filter(
    (each) => !shown.includes(each.text.replace(/^…|…$/g, '')),
  );
  // A plan's end, and what was entered late, have a day but no true time.
  const time = data.late || data.endDate ? null : formatTime(at);

  return (
    <Row ruled={ruled} onPress={(opens || prints) && open} chevron={false}>
      <View style={styles.entry}>
        {!isCramped && (
          <View style={[styles.disc, tints[tone]]}>
            <Icon name={icon} tone={tone} size={sizes.iconSmall} />
          </View>
        )}
        <View style={styles.words}>
          <View style={[layout.spread, styles.heading]}>
            <Text
              variant={isQuiet ? 'body' : 'strong'}
              tone={tone === 'danger' ? tone : 'default'}
              style={layout.shrink}
            >
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {dated ? formatShortDate(at) : time}
            </Text>
          </View>
          {text ? (
            <Text
              variant="caption"
              numberOfLines={isWhole ? undefined : 4}
              style={isStruck && styles.struck}
            >
              {text}
            </Text>
          ) : null}
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
          {unseen.map((passage) => (
            <Text
              key={passage.text}
              variant="caption"
              style={[styles.passage, tints.info]}
            >
              {t(`found.${passage.source ?? 'text'}`, passage)}
            </Text>
          ))}
          {photoUrl && (
            <Photo
              url={photoUrl}
              label={t('photo.label', {date: formatShortDate(at)})}
            />
          )}
          {unsent && (
            <Badge
              tone={unsent === 'refused' ? 'danger' : 'warning'}
              label={t(`unsent.${unsent}`)}
            />
          )}
        </View>
      </View>
    </Row>
  );
}

export default memo(EntryRow);

const styles = StyleSheet.create({
  entry: {flexDirection: 'row', alignItems: 'flex-start', gap: space.inset},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC,
    height: DISC,
    borderRadius: radius.pill,
  },
  heading: {flexWrap: 'wrap', rowGap: 0},
  words: {flex: 1, alignSelf: 'center', gap: space.hair},
  passage: {padding: space.xs, borderRadius: radius.input},
  struck: {textDecorationLine: 'line-through'},
});
