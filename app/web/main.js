import {AppRegistry} from 'react-native';
import App from '../App';
import {beforeUpdate, keepForOffline} from '../src/device/appUpdate';
import {whenClientStopped} from '../src/store/sharedClient';
import {translatorFor} from '../src/utils/translator';
import Notice from './Notice';
import {claimTab, takeOverTab} from './oneTab';

const t = translatorFor('browser');
const rootTag = document.getElementById('app');
let shown;

AppRegistry.registerComponent('App', () => App);
AppRegistry.registerComponent('Notice', () => Notice);

function show(name, initialProps) {
  shown?.unmount();
  shown = AppRegistry.runApplication(name, {rootTag, initialProps});
}

const showOtherTab = () =>
  show('Notice', {
    icon: 'tab',
    title: t('otherTab.title'),
    message: t('otherTab.message'),
    action: {title: t('otherTab.useHere'), onPress: takeOverTab},
  });

function stop() {
  showOtherTab();
  return whenClientStopped();
}

beforeUpdate(() => {
  show('Notice', {icon: 'update', title: t('updating')});
  return whenClientStopped();
});

async function start() {
  if (!window.isSecureContext) {
    return show('Notice', {
      icon: 'lock-alert-outline',
      title: t('insecure.title'),
      message: t('insecure.message'),
    });
  }
  if (!(await claimTab(stop))) return showOtherTab();
  show('App');
  return keepForOffline();
}

start();
