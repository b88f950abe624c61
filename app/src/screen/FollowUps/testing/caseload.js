import {addDays} from '#domain/calendar.js';

/** A Wednesday. Hold the server's clock at it, and the app follows. */
export const NOW = '2027-01-06T12:00:00Z';

export const day = (offset) => addDays(NOW.slice(0, 10), offset);

export const flexion = (value) => ({name: 'Knee flexion', value, unit: '°'});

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
