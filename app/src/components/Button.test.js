import {render, screen} from '@testing-library/react-native';
import Button from './Button';

test('a button gives no reason against a request that is on its way', () => {
  const props = {title: 'Publish', disabledReason: 'Needs a connection'};
  render(<Button loading {...props} />);
  expect(screen.queryByText('Needs a connection')).toBeNull();
  screen.rerender(<Button {...props} />);
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});
