import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dateIn} from '#domain/calendar.js';
import {attentionReasons} from '#domain/patients/attention.js';
import {caseOf} from '#domain/patients/caseload.js';
import {SAMPLE_LOGIN} from '../../stand-in/sample/index.js';
import {startTestServer} from '../../testing/server.js';

test('the sample caseload has rows for the usual reasons for attention', async (t) => {
  const server = await startTestServer({sample: true});
  t.after(() => server.stop());
  const {token} = await server.guest.post('/auth/sign-in', SAMPLE_LOGIN);
  const alerts = await server.as(token).list('/alerts');
  const comments = await server.as(token).list('/comments');
  const patients = await server.db.selectFrom('patients').selectAll().execute();

  const firstReasons = patients.map((patient) => {
    const today = dateIn(patient.timeZone, server.services.clock.now());
    const [first] = attentionReasons({
      ...caseOf(patient, today),
      therapistToday: today,
      nextFollowUp: patient.nextFollowUp,
      alerts: alerts.filter(({patientId}) => patientId === patient.id),
      comments: comments.filter(({patientId}) => patientId === patient.id),
    });
    return first?.kind;
  });
  assert.deepEqual(
    new Set(firstReasons.filter(Boolean)),
    new Set([
      'over-current',
      'pain',
      'comment',
      'missed',
      'follow-up',
      'low-adherence',
      'plan-ending',
    ]),
  );
});
