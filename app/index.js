import './src/device/startUp';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {listenForNotificationPresses} from './src/device/notifications';

listenForNotificationPresses();
AppRegistry.registerComponent(name, () => App);
