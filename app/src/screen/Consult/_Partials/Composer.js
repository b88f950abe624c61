import {StyleSheet, TextInput, View} from 'react-native';
import {messageText} from '#domain/consultations/schemas.js';
import {
  colors,
  inputs,
  layout,
  radius,
  sizes,
  space,
  type,
} from '../../../assets/styles';
import {IconButton, Text, usePhotoPicker, useToast} from '../../../components';
import {useDraftForm} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

const BLANK = {defaultValues: {text: ''}};

/** What is typed survives leaving the screen, and comes back if it cannot be stored. */
export default function Composer({patientId, note, disabled, onSend}) {
  const {t} = useTranslation('consult');
  const toast = useToast();
  const pickPhoto = usePhotoPicker();
  const {form, clearDraft} = useDraftForm(`chat/${patientId}`, BLANK);
  const typed = form.watch('text');
  const setTyped = (text) => form.setValue('text', text);

  async function sendText() {
    const text = form.getValues('text').trim();
    if (!text) return;
    const problem = messageText.safeParse(text).error?.issues[0].message;
    if (problem) return toast(problem, {tone: 'danger'});
    setTyped('');
    try {
      await onSend({text});
      // Or a kill would bring the sent text back into the box.
      if (!form.getValues('text')) clearDraft();
    } catch (error) {
      setTyped(`${text}\n${form.getValues('text')}`.trim());
      toast(error.message, {tone: 'danger'});
    }
  }

  const sendPhoto = (photo) =>
    onSend({photo}).catch(({message}) => {
      const action = {title: t('retry'), onPress: () => sendPhoto(photo)};
      toast(message, {tone: 'danger', action});
    });

  return (
    <View style={styles.composer}>
      {note && (
        <Text
          center
          aria-live="polite"
          variant="caption"
          tone="muted"
          style={layout.gutters}
        >
          {note}
        </Text>
      )}
      <View style={styles.line}>
        <IconButton
          icon="image-plus-outline"
          label={t('chat.attach')}
          disabled={disabled}
          onPress={() => pickPhoto(sendPhoto)}
        />
        <View style={[inputs.box, styles.box]}>
          {/* An unseen copy of the text makes the box grow with it. */}
          <Text aria-hidden style={[styles.text, styles.unseen]}>
            {`${typed}\u200b`}
          </Text>
          <TextInput
            multiline
            aria-label={t('chat.field')}
            placeholder={t('chat.field')}
            placeholderTextColor={colors.placeholder}
            maxFontSizeMultiplier={2}
            value={typed}
            onChangeText={setTyped}
            style={[inputs.text, styles.text, StyleSheet.absoluteFill]}
          />
        </View>
        <IconButton
          icon="send"
          label={t('chat.send')}
          disabled={disabled || !typed.trim()}
          onPress={sendText}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: sizes.rule,
    borderTopColor: colors.rule,
    backgroundColor: colors.white,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  box: {flex: 1, minHeight: sizes.target, borderRadius: radius.bubble},
  text: {
    ...type.body,
    minHeight: 0,
    padding: space.sm,
    borderRadius: radius.bubble,
    textAlignVertical: 'top',
  },
  unseen: {flex: 1, maxHeight: sizes.ring, opacity: 0, overflow: 'hidden'},
});
