import {getModel} from 'react-native-device-info';

export const deviceName = () => getModel();
