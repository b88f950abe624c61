import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import useAcademyBadge from '../hook/badges/useAcademyBadge';
import useConsultBadge from '../hook/badges/useConsultBadge';
import usePatientsBadge from '../hook/badges/usePatientsBadge';
import Academy from '../screen/Academy';
import Consult from '../screen/Consult';
import Me from '../screen/Me';
import Patients from '../screen/Patients';
import screenLayout from './screenLayout';
import TabBar from './TabBar';

const {Navigator, Screen} = createBottomTabNavigator();

const TABS = [
  {
    name: 'Patients',
    component: Patients,
    icon: 'account-group',
    useBadge: usePatientsBadge,
  },
  {
    name: 'Consult',
    component: Consult,
    icon: 'message-text',
    useBadge: useConsultBadge,
  },
  {
    name: 'Academy',
    component: Academy,
    icon: 'school',
    useBadge: useAcademyBadge,
  },
  {name: 'Me', component: Me, icon: 'account-circle', useBadge: () => false},
];

const renderTabBar = (props) => <TabBar tabs={TABS} {...props} />;

export default function Tabs() {
  return (
    <Navigator
      screenLayout={screenLayout}
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
    >
      {TABS.map(({name, component}) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}
