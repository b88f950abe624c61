export {screen, waitFor, within} from '@testing-library/react-native';
export * from './app';
export * from './gestures';
export {
  holdNextAnswer,
  loseWrites,
  restoreNetwork,
  setOffline,
} from './network';
