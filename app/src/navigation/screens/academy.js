export default [
  {
    name: 'CourseDetail',
    getComponent: () => require('../../screen/Courses/CourseDetail').default,
  },
  {
    name: 'ExpertDetail',
    getComponent: () => require('../../screen/Experts/ExpertDetail').default,
  },
];
