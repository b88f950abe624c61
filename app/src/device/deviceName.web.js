export const deviceName = () => `Browser on ${navigator.platform}`;
