import History from '../../screen/History';
import DoctorSummary from '../../screen/History/DoctorSummary';
import Progress from '../../screen/Progress';
import ProgressDay from '../../screen/Progress/Day';
import SessionDetail from '../../screen/Session';

export default [
  {name: 'Progress', component: Progress},
  {name: 'ProgressDay', component: ProgressDay},
  {name: 'SessionDetail', component: SessionDetail},
  {name: 'History', component: History},
  {name: 'DoctorSummary', component: DoctorSummary},
];
