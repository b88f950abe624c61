import {render, screen} from '@testing-library/react-native';
import Text from './Text';

test('live text is announced by TalkBack too', () => {
  render(<Text aria-live="polite">Offline</Text>);
  expect(screen.getByText('Offline')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});
