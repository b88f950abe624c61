// A browser reads a picked file where it is, and makes no copy.
export const releasePickedFile = async () => {};
export const releaseAllPickedFiles = async () => {};
