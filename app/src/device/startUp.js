// Hermes has no crypto.getRandomValues, which ids and encryption need.
import 'react-native-get-random-values';
