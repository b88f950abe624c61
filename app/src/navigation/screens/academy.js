import CourseDetail from '../../screen/Courses/CourseDetail';
import ExpertDetail from '../../screen/Experts/ExpertDetail';

export default [
  {name: 'CourseDetail', component: CourseDetail},
  {name: 'ExpertDetail', component: ExpertDetail},
];
