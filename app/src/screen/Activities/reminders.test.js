import {act} from '@testing-library/react-native';
import {addMinutes} from '#domain/calendar.js';
import {renderApp, see, waitFor, withServer} from '../../../testing';
import {activitiesAhead, morningIn} from '../../../testing/activities';
import {notificationCentre} from '../Reminders/testing/notifications';

const server = withServer();
const {publish} = activitiesAhead(server);

const dayAndHourBefore = (days) =>
  [24 * 60, 60].map((minutes) =>
    addMinutes(morningIn(days).startsAt, -minutes),
  );

test('reminders come with the seat, move with the activity and go on withdrawal', async () => {
  const centre = notificationCentre();
  const untilPending = (times) =>
    waitFor(() => expect(centre.times()).toEqual(times));
  const [therapist, holder] = [
    await server.therapist(),
    await server.therapist(),
  ];
  const activity = await publish({description: 'Bring tape.'});
  await activity.signUp(holder, therapist);
  await renderApp(therapist, 'Academy');
  await see('Waiting, no. 1');
  expect(centre.times()).toEqual([]);

  await activity.withdraw(holder);
  await untilPending(dayAndHourBefore(10));
  await activity.edit(morningIn(12));
  await untilPending(dayAndHourBefore(12));
  await act(() => centre.press(centre.pending[0]));
  await see('Bring tape.');

  await activity.withdraw(therapist);
  await untilPending([]);
});
