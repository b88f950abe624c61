import Conversation from '../../screen/Consult/Conversation';
import Earnings from '../../screen/Earnings';

export default [
  {name: 'Conversation', component: Conversation},
  {name: 'Earnings', component: Earnings},
];
