import SignIn from '../screen/Auth';

export default [{name: 'SignIn', component: SignIn}];
