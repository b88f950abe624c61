import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {layout} from '../assets/styles';
import {PauseRedraws} from '../hook/data';
import CrashBoundary from './CrashBoundary';

/** A browser keeps covered screens in the page, where page.css puts them out of reach and sight. */
function Surround({name, children}) {
  const isCovered = !useIsFocused();
  return (
    <View
      testID={name}
      dataSet={{screen: isCovered ? 'covered' : 'shown'}}
      style={layout.fill}
    >
      <PauseRedraws paused={isCovered}>
        <CrashBoundary>{children}</CrashBoundary>
      </PauseRedraws>
    </View>
  );
}

export default function screenLayout({route, children}) {
  return <Surround name={route.name}>{children}</Surround>;
}
