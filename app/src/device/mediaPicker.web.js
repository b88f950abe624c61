const PHOTO_TYPES = 'image/jpeg,image/png,image/webp';

const pick = (attributes) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', ...attributes});
    input.onchange = () => resolve(input.files[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });

async function pickPhoto(attributes) {
  const file = await pick({accept: PHOTO_TYPES, ...attributes});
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
export const chooseVideo = () => pick({accept: 'video/mp4,video/webm'});
