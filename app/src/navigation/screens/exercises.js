export default [
  {
    name: 'ExercisePicker',
    getComponent: () => require('../../screen/Exercises/Picker').default,
  },
  {
    name: 'ExerciseDose',
    getComponent: () => require('../../screen/Exercises/DoseForAll').default,
  },
];
