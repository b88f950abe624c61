// A browser moves the page for its keyboard by itself, so these need no animation library.
export {Fragment as KeyboardProvider} from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
