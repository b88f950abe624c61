import {pickFile} from './fileInput';

const PHOTO_TYPES = 'image/jpeg,image/png,image/webp';

async function pickPhoto(attributes) {
  const file = await pickFile({accept: PHOTO_TYPES, ...attributes});
  if (!file) return null;
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export const takePhoto = () => pickPhoto({capture: 'environment'});
export const choosePhoto = () => pickPhoto();
export const chooseVideo = () => pickFile({accept: 'video/mp4,video/webm'});
