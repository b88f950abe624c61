import Credentials from '../../screen/Credentials';
import ChangePassword from '../../screen/Me/ChangePassword';
import Devices from '../../screen/Me/Devices';
import NotificationSettings from '../../screen/Me/NotificationSettings';

export default [
  {name: 'Credentials', component: Credentials},
  {name: 'NotificationSettings', component: NotificationSettings},
  {name: 'ChangePassword', component: ChangePassword},
  {name: 'Devices', component: Devices},
];
