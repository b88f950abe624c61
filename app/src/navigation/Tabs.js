import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DETACHES_COVERED_SCREENS} from '../device/coveredScreens';
import useAcademyBadge from '../hook/badges/useAcademyBadge';
import useConsultBadge from '../hook/badges/useConsultBadge';
import usePatientsBadge from '../hook/badges/usePatientsBadge';
import screenLayout from './screenLayout';
import TabBar from './TabBar';

const {Navigator, Screen} = createBottomTabNavigator();

export const TABS = [
  {
    name: 'Patients',
    getComponent: () => require('../screen/Patients').default,
    icon: 'account-group',
    useBadge: usePatientsBadge,
  },
  {
    name: 'Consult',
    getComponent: () => require('../screen/Consult').default,
    icon: 'message-text',
    useBadge: useConsultBadge,
  },
  {
    name: 'Academy',
    getComponent: () => require('../screen/Academy').default,
    icon: 'school',
    useBadge: useAcademyBadge,
  },
  {
    name: 'Me',
    getComponent: () => require('../screen/Me').default,
    icon: 'account-circle',
    useBadge: () => false,
  },
];

const renderTabBar = (props) => <TabBar tabs={TABS} {...props} />;

export default function Tabs() {
  return (
    <Navigator
      detachInactiveScreens={DETACHES_COVERED_SCREENS}
      screenLayout={screenLayout}
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
    >
      {TABS.map(({name, getComponent}) => (
        <Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Navigator>
  );
}
