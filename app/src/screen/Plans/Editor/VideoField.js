import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {
  Button,
  FieldFrame,
  TextBox,
  asField,
  useToast,
} from '../../../components';
import {chooseVideo} from '../../../device/mediaPicker';
import {useIsOnline} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {useUploadVideoMutation} from '../../../services/files';
import ExerciseVideo, {isUpload} from '../_Partials/ExerciseVideo';
import {useEditor} from './EditorContext';

function UploadButton({itemId}) {
  const {t} = useTranslation('plans');
  const {form, whileUploading} = useEditor();
  const [uploadVideo, {isLoading}] = useUploadVideoMutation();
  const isOnline = useIsOnline();
  const toast = useToast();

  async function attach(file) {
    const {url} = await uploadVideo(file).unwrap();
    // The item may have moved or gone meanwhile.
    const index = form.getValues('items').findIndex(({id}) => id === itemId);
    if (index < 0) return;
    form.setValue(`items.${index}.videoUrl`, url, {shouldDirty: true});
  }

  async function upload() {
    try {
      const file = await chooseVideo();
      if (file) await whileUploading(attach(file));
    } catch ({code, message, fields}) {
      const reason = code ? (fields?.file ?? message) : t('media.pickFailed');
      toast(reason, {tone: 'danger'});
    }
  }

  return (
    <Button
      compact
      variant="outline"
      icon="tray-arrow-up"
      title={t(isLoading ? 'video.uploading' : 'video.upload')}
      loading={isLoading}
      disabledReason={!isOnline && t('needsConnection')}
      onPress={upload}
      style={layout.start}
    />
  );
}

function VideoInput({itemId, label, value, onChange, error, inputRef}) {
  const {t} = useTranslation('plans');
  const name = t('types.exercise');
  if (isUpload(value)) {
    return (
      <FieldFrame label={label} error={error}>
        <ExerciseVideo url={value} name={name}>
          <Button
            compact
            variant="text"
            title={t('video.remove')}
            onPress={() => onChange('')}
          />
        </ExerciseVideo>
      </FieldFrame>
    );
  }
  return (
    <View style={layout.stack}>
      <TextBox
        optional
        label={t('video.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...{value, onChange, error, inputRef}}
      />
      {value ? (
        <ExerciseVideo url={value} name={name} />
      ) : (
        <UploadButton itemId={itemId} />
      )}
    </View>
  );
}

export default asField(VideoInput);
