/** Opens the browser's file chooser. Gives the File, or null when the user backs out. */
export const pickFile = (attributes) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', ...attributes});
    input.onchange = () => resolve(input.files[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
