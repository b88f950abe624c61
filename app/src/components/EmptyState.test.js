import {renderApp, screen, see, withServer} from '../../testing';
import {newId} from '../utils/newId';

const server = withServer();

test('what is gone says so, and offers no retry', async () => {
  const params = {courseId: newId()};
  await renderApp(await server.therapist(), 'CourseDetail', params);
  await see('This is no longer there');
  expect(screen.queryByText('Try again')).toBeNull();
});
