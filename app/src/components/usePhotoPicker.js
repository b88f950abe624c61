import {choosePhoto, takePhoto} from '../device/mediaPicker';
import {askPermission, openSettings} from '../device/permissions';
import {useTranslation} from '../hook/useTranslation';
import {useActionSheet, useToast} from './Overlay';

/** `pickPhoto(onPicked)` offers the camera and the library, then calls `onPicked(dataUri)`. */
export default function usePhotoPicker() {
  const {t} = useTranslation();
  const showActions = useActionSheet();
  const toast = useToast();

  async function takeIfAllowed() {
    if (await askPermission('camera')) return takePhoto();
    toast(t('media.cameraRefused'), {
      tone: 'danger',
      action: openSettings && {
        title: t('media.openSettings'),
        onPress: () => openSettings(),
      },
    });
    return null;
  }

  return (onPicked) => {
    const from = (pick) => async () => {
      const photo = await pick().catch(() =>
        toast(t('media.pickFailed'), {tone: 'danger'}),
      );
      if (photo) onPicked(photo);
    };
    showActions({
      title: t('media.addPhoto'),
      actions: [
        {
          title: t('media.takePhoto'),
          icon: 'camera-outline',
          onPress: from(takeIfAllowed),
        },
        {
          title: t('media.choosePhoto'),
          icon: 'image-outline',
          onPress: from(choosePhoto),
        },
      ],
    });
  };
}
