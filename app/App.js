import {Text} from 'react-native';
import {addDays} from '#domain/calendar.js';

export default function App() {
  return <Text>{addDays('2027-01-01', 1)}</Text>;
}
