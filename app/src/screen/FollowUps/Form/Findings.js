import {useNavigation} from '@react-navigation/native';
import truncate from 'lodash/truncate';
import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {newestFirst, stands} from '#domain/follow-ups/order.js';
import {layout, space} from '../../../assets/styles';
import {Chip, Text, TextField} from '../../../components';
import useDrawnCount from '../../../hook/useDrawnCount';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {useSettings} from '../_Partials/useSettings';
import NoAnswerToggle from './NoAnswerToggle';

const CHIP_LETTERS = 28;
const PHRASES_IN_VIEW = 2;

/** Several headings go by their initials, as SOAP does. */
function titleOf(phrase, t) {
  const lines = phrase.trim().split(/\s*\n\s*/);
  const isOutline =
    lines.length > 2 && lines.every((line) => line.endsWith(':'));
  const title = isOutline
    ? t('form.outline', {initials: lines.map(([first]) => first).join('')})
    : lines.join(' ');
  return truncate(title, {length: CHIP_LETTERS, omission: '…'});
}

/** A sentence joins the line. An outline starts its own. */
function joined(typed, phrase) {
  if (!typed || /\s$/.test(typed)) return typed + phrase;
  return `${typed}${phrase.includes('\n') ? '\n' : ' '}${phrase}`;
}

function Phrases({form, lastFindings}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const {phrases} = useSettings();
  const drawn = useDrawnCount(phrases.length, PHRASES_IN_VIEW);

  function insert(phrase) {
    form.setValue('findings', joined(form.getValues('findings'), phrase), {
      shouldDirty: true,
    });
    form.clearErrors('findings');
    form.setFocus('findings');
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[layout.gutters, layout.tight]}
    >
      {lastFindings && (
        <Chip
          icon="content-copy"
          title={t('form.copyLast')}
          onPress={() => insert(lastFindings)}
        />
      )}
      {phrases.slice(0, drawn).map((phrase) => (
        <Chip
          key={phrase}
          title={titleOf(phrase, t)}
          onPress={() => insert(phrase)}
        />
      ))}
      <Chip
        icon="pencil-outline"
        title={t('form.editPhrases')}
        onPress={() => navigation.navigate('FollowUpSettings')}
      />
    </ScrollView>
  );
}

function Findings({form, patientId, followUps, isNew}) {
  const {t} = useTranslation('followUps');
  const isCramped = useIsCramped();
  const [last] = followUps
    .filter(
      (each) => stands(each) && each.outcome === 'reached' && each.findings,
    )
    .sort(newestFirst);
  return (
    <View>
      <View style={[layout.spread, styles.heading]}>
        <Text variant="label" style={layout.shrink}>
          {t('fields.findings')}
        </Text>
        <NoAnswerToggle {...{form, patientId}} offersRetry={isNew} />
      </View>
      <TextField
        multiline
        short
        // With large text, the keyboard would scroll the briefing away unread.
        autoFocus={isNew && !isCramped}
        control={form.control}
        name="findings"
        aria-label={t('fields.findings')}
      />
      <Phrases form={form} lastFindings={isNew && last?.findings} />
    </View>
  );
}

export default memo(Findings);

const styles = StyleSheet.create({
  heading: {flexWrap: 'wrap', rowGap: 0},
  strip: {marginHorizontal: -space.md},
});
