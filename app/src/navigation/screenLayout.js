import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {layout} from '../assets/styles';
import CrashBoundary from './CrashBoundary';

/** A browser keeps covered screens in the page, where `inert` puts them out of the keyboard's reach. */
function Surround({children}) {
  return (
    <View inert={!useIsFocused()} style={layout.fill}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

export default function screenLayout({children}) {
  return <Surround>{children}</Surround>;
}
