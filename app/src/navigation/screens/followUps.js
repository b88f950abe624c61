import DueFollowUps from '../../screen/FollowUps';
import FollowUpDetail from '../../screen/FollowUps/FollowUpDetail';
import FollowUpForm from '../../screen/FollowUps/FollowUpForm';
import Reminders from '../../screen/Reminders';
import SendReminder from '../../screen/Reminders/SendReminder';
import StockTexts from '../../screen/Reminders/StockTexts';

export default [
  {name: 'DueFollowUps', component: DueFollowUps},
  {name: 'FollowUpForm', component: FollowUpForm},
  {name: 'FollowUpDetail', component: FollowUpDetail},
  {name: 'Reminders', component: Reminders},
  {name: 'SendReminder', component: SendReminder},
  {name: 'StockTexts', component: StockTexts},
];
