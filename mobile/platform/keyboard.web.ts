// A browser shrinks the page around its keyboard, so nothing here has to move.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
