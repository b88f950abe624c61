import {useState} from 'react';
import {View} from 'react-native';
import {httpsAddress, uploadedFile} from '#domain/fields.js';
import {layout} from '../../assets/styles';
import {Button, VideoPlayer, useToast} from '../../components';
import {openLink} from '../../device/links';
import {useTranslation} from '../../hook/useTranslation';

export const isUpload = (url) => uploadedFile.safeParse(url).success;

/** An upload plays here. A link is often a page around a video, so it opens outside. */
export default function ExerciseVideo({url, name, children}) {
  const {t} = useTranslation('exercises');
  const toast = useToast();
  const [isShown, setShown] = useState(false);
  if (!isUpload(url) && !httpsAddress.safeParse(url).success) return null;

  const label = t('video.playOf', {name});
  const openOutside = () =>
    openLink(url.trim()).catch(() =>
      toast(t('video.openFailed'), {tone: 'danger'}),
    );
  return (
    <View style={layout.stack}>
      {isShown && <VideoPlayer autoPlay url={url} label={name} />}
      <View style={layout.wrap}>
        <Button
          compact
          variant="outline"
          icon={isShown ? 'close' : 'play-circle-outline'}
          title={t(isShown ? 'video.hide' : 'video.play')}
          label={isShown ? undefined : label}
          onPress={isUpload(url) ? () => setShown(!isShown) : openOutside}
        />
        {children}
      </View>
    </View>
  );
}
