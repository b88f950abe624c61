// What the tests that open every screen pass to them, on the sample.
import {SAMPLE_LOGIN} from '../stand-in/sample/login.js';

// It needs a clash, which UnsentEdits.test.js makes.
export const TESTED_ELSEWHERE = ['EditConflict'];

/** Gives `paramsOf(name)`. One set of parameters serves nearly every screen. */
export async function paramsFromTheSample(server) {
  const {token} = await server.guest.post('/auth/sign-in', SAMPLE_LOGIN);
  const therapist = server.as(token);
  const first = async (path) => (await therapist.get(path)).items[0];
  const {patientId, sessionId, date} = await first('/alerts');
  const path = `/patients/${patientId}`;
  const plan = await first(`${path}/plans`);
  const note = {date, channel: 'phone', findings: 'Walks well'};
  const draft = await therapist.post(`${path}/plans`, {
    ...plan,
    id: undefined,
    items: plan.items.map((item) => ({...item, id: undefined})),
  });
  const params = {
    patientId,
    sessionId,
    date,
    step: 'stay',
    target: 'electrotherapy',
    holdId: 'electrotherapy',
    followUpId: (await therapist.post(`${path}/follow-ups`, note)).id,
    activityId: (await first('/activities')).id,
    courseId: (await first('/courses')).id,
    expertId: (await first('/experts')).id,
  };
  const phased = await first('/patients?q=Ferreira');
  const ownParams = {
    PlanDetail: {planId: plan.id},
    PhaseReview: {
      patientId: phased.id,
      planId: phased.activePlan.id,
      step: 'next',
    },
    TemplateEditor: {templateId: (await first('/plan-templates')).id},
  };
  return (name) => ({...params, planId: draft.id, ...ownParams[name]});
}
