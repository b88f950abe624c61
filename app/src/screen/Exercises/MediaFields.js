import {View} from 'react-native';
import {layout, sizes} from '../../assets/styles';
import {
  Button,
  FieldFrame,
  Photo,
  TextBox,
  asField,
  usePhotoPicker,
  useToast,
} from '../../components';
import {chooseVideo} from '../../device/mediaPicker';
import {useIsOnline} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {
  useUploadPhotoMutation,
  useUploadVideoMutation,
} from '../../services/files';
import ExerciseVideo, {isUpload} from './ExerciseVideo';

/** `upload(file)` gives the file's address to `onUploaded`, or else to the field. `onBusy` hears 1, and then -1. */
function useUpload(useMutation, {onChange, onUploaded = onChange, onBusy}) {
  const toast = useToast();
  const [send, {isLoading}] = useMutation();
  async function upload(file) {
    onBusy(1);
    const {data, error} = await send(file);
    onBusy(-1);
    if (data) onUploaded(data.url);
    else toast(error.fields?.file ?? error.message, {tone: 'danger'});
  }
  return [upload, isLoading];
}

function SmallButton({needsConnection, ...button}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      compact
      variant="outline"
      disabledReason={needsConnection && !isOnline && t('needsConnection')}
      style={layout.start}
      {...button}
    />
  );
}

function PhotoInput({value, error, ...field}) {
  const {t} = useTranslation('exercises');
  const pickPhoto = usePhotoPicker();
  const [upload, isUploading] = useUpload(useUploadPhotoMutation, field);
  return (
    <FieldFrame
      optional
      label={t('own.photo')}
      hint={t('own.mediaHint')}
      error={error}
    >
      {value ? (
        <View style={layout.wrap}>
          <Photo url={value} label={t('own.photo')} size={sizes.ring} />
          <SmallButton
            variant="text"
            title={t('own.removePhoto')}
            onPress={() => field.onChange('')}
          />
        </View>
      ) : (
        <SmallButton
          needsConnection
          icon="camera-outline"
          title={t('own.addPhoto')}
          loading={isUploading}
          onPress={() => pickPhoto(upload)}
        />
      )}
    </FieldFrame>
  );
}

function VideoInput({value, error, inputRef, ...field}) {
  const {t} = useTranslation('exercises');
  const toast = useToast();
  const [upload, isUploading] = useUpload(useUploadVideoMutation, field);
  async function choose() {
    const file = await chooseVideo().catch(() =>
      toast(t('media.pickFailed'), {tone: 'danger'}),
    );
    if (file) await upload(file);
  }
  const name = t('video.title');
  if (isUpload(value)) {
    return (
      <FieldFrame label={name} error={error}>
        {' '}
        <ExerciseVideo url={value} name={name}>
          <SmallButton
            variant="text"
            title={t('video.remove')}
            onPress={() => field.onChange('')}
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
        hint={t('video.linkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChange={field.onChange}
        {...{value, error, inputRef}}
      />
      {value ? (
        <ExerciseVideo url={value} name={name} />
      ) : (
        <SmallButton
          needsConnection
          icon="tray-arrow-up"
          title={t('video.upload')}
          loading={isUploading}
          onPress={choose}
        />
      )}
    </View>
  );
}

export const PhotoField = asField(PhotoInput);
export const VideoField = asField(VideoInput);
