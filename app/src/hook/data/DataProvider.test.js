import {renderHook, waitFor} from '@testing-library/react-native';
import {DataProvider, useSession} from '.';

test('a fresh install starts signed out', async () => {
  const {result} = renderHook(useSession, {wrapper: DataProvider});
  await waitFor(() => expect(result.current.status).toBe('signedOut'));
});
