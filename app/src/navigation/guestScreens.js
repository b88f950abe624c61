import SignIn from '../screen/Auth';
import EnterCode from '../screen/Auth/EnterCode';
import NewPassword from '../screen/Auth/NewPassword';
import Register from '../screen/Auth/Register';
import ResetPassword from '../screen/Auth/ResetPassword';

export default [
  {name: 'SignIn', component: SignIn},
  {name: 'Register', component: Register},
  {name: 'EnterCode', component: EnterCode},
  {name: 'ResetPassword', component: ResetPassword},
  {name: 'NewPassword', component: NewPassword},
];
