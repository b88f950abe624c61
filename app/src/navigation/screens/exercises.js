export default [
  {
    name: 'ExercisePicker',
    getComponent: () => require('../../screen/Exercises/Picker').default,
  },
  {
    name: 'ExerciseDose',
    getComponent: () => require('../../screen/Exercises/DoseForAll').default,
  },
  {
    name: 'OwnExercises',
    getComponent: () => require('../../screen/Exercises').default,
  },
  {
    name: 'OwnExercise',
    getComponent: () => require('../../screen/Exercises/OwnExercise').default,
  },
];
