import './src/device/startUp';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {runWhenWoken} from './src/device/backgroundFetch';
import {startNotifications} from './src/device/notifications';
import {removePickedFiles} from './src/device/pickedFiles';
import {checkInBackground} from './src/store/background/check';

startNotifications();
runWhenWoken(checkInBackground);
// A kill may have come between a pick and the removal of its copies.
removePickedFiles();
AppRegistry.registerComponent(name, () => App);
