import {ActivityIndicator, StyleSheet, TextInput, View} from 'react-native';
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
import {useUploadPhotoMutation} from '../../../services/files';

const BLANK = {defaultValues: {text: ''}};

function PhotoButton({disabled, onSend}) {
  const {t} = useTranslation('consult');
  const toast = useToast();
  const pickPhoto = usePhotoPicker();
  const [upload, {isLoading}] = useUploadPhotoMutation();

  async function sendPhoto(photo) {
    try {
      await onSend('image', (await upload(photo).unwrap()).url);
    } catch (error) {
      const action = {title: t('retry'), onPress: () => sendPhoto(photo)};
      toast(error.message, {tone: 'danger', action});
    }
  }

  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('chat.uploading')}
        color={colors.primary}
        style={styles.square}
      />
    );
  }
  return (
    <IconButton
      icon="image-plus-outline"
      label={t('chat.attach')}
      disabled={disabled}
      onPress={() => pickPhoto(sendPhoto)}
    />
  );
}

/** What is typed survives leaving the screen, and comes back if sending fails. */
export default function Composer({patientId, note, disabled, onSend}) {
  const {t} = useTranslation('consult');
  const toast = useToast();
  const {form} = useDraftForm(`chat/${patientId}`, BLANK);
  const typed = form.watch('text');
  const setTyped = (text) => form.setValue('text', text);

  async function sendText() {
    const text = form.getValues('text').trim();
    if (!text) return;
    setTyped('');
    try {
      await onSend('text', text);
    } catch (error) {
      setTyped(`${text}\n${form.getValues('text')}`.trim());
      toast(error.fields?.body ?? error.message, {tone: 'danger'});
    }
  }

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
        <PhotoButton disabled={disabled} onSend={onSend} />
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
  square: {width: sizes.target, height: sizes.target},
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
