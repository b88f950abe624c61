import {addDays, dateIn} from '#domain/calendar.js';

/** A date counted from today, in the zone of the test's phone. */
export const day = (offset, timeZone = 'UTC') =>
  addDays(dateIn(timeZone, Date.now()), offset);

/** A patient who was last seen ten days ago. */
export async function patientDue(therapist, name, nextDate, note) {
  const {id} = await therapist.post('/patients', {
    name,
    birthDate: '1970-05-04',
  });
  const path = `/patients/${id}`;
  const followUp = await therapist.post(`${path}/follow-ups`, {
    date: day(-10),
    channel: 'video',
    findings: 'Walks with a stick',
    nextDate,
    ...note,
  });
  return {id, path, followUpId: followUp.id};
}
