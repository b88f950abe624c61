import ActivityDetail from '../../screen/Activities/ActivityDetail';
import CalendarFeed from '../../screen/Activities/CalendarFeed';

export default [
  {name: 'ActivityDetail', component: ActivityDetail},
  {name: 'CalendarFeed', component: CalendarFeed},
];
