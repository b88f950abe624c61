import {useNavigation} from '@react-navigation/native';
import useFirstPictures from './_Partials/useFirstPictures';

// A function cannot travel in a route's params, and one picker is open at a time.
let receive = null;

/** Gives the picked items to whoever opened the picker, once. */
export function handBack(items) {
  receive?.(items);
  receive = null;
}

/** `pick({room, side, withSide}, onPicked)` opens the picker. `room` is how many items still fit. */
export default function useExercisePicker() {
  const navigation = useNavigation();
  useFirstPictures();
  return (options, onPicked) => {
    receive = onPicked;
    navigation.navigate('ExercisePicker', options);
  };
}
