import groupBy from 'lodash/groupBy.js';
import isEmpty from 'lodash/isEmpty.js';
import {withGoals} from '#domain/follow-ups/outlook.js';
import {changedGoal, goalEvent, newGoal} from '#domain/goals/goals.js';
import {
  goalEdits,
  goalEditSchema,
  MOST_GOALS,
  newGoalSchema,
  readTarget,
} from '#domain/goals/schemas.js';
import {conflict, refuseFields} from '../../base/core/errors.js';
import {newId} from '../../base/core/ids.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {recordHistory} from '../history/record.js';
import {changeState, patientOf} from './states.js';

const viewOf = ({therapistId, aim, ...goal}) => ({...goal, ...aim});

const columnsOf = ({measure, target, ...goal}) => ({
  ...goal,
  aim: JSON.stringify({measure, target}),
});

/** `{patientId: goals}`, newest first. */
export async function goalsOfPatients(ctx, patientIds) {
  const rows = await ctx
    .own('goals')
    .selectAll()
    .where('patientId', 'in', patientIds)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return groupBy(rows.map(viewOf), 'patientId');
}

export const goalsOf = async (ctx, patientId) =>
  (await goalsOfPatients(ctx, [patientId]))[patientId] ?? [];

function withTargetRead(goal) {
  const {target, problems} = readTarget(goal);
  refuseFields(problems);
  return {...goal, target};
}

async function publish(ctx, patient, goal, before) {
  const {id: patientId, therapistId} = patient;
  await recordHistory(ctx, {
    therapistId,
    patientId,
    kind: 'goal',
    data: goalEvent(goal, before),
    searchText: [goal.text, goal.measure?.name].join(' '),
  });
  const goals = await goalsOf(ctx, patientId);
  await changeState(ctx, patient, (state) => withGoals(state, goals));
  ctx.changed(therapistId, 'patientFollowUps', patientId);
  return goal;
}

async function create(ctx) {
  const {record: patient, body, now} = ctx;
  const goal = withTargetRead(
    newGoal(body, {id: body.id ?? newId(), patientId: patient.id, now}),
  );
  if ((await goalsOf(ctx, patient.id)).length >= MOST_GOALS) {
    throw conflict(
      'too-many-goals',
      `A record holds at most ${MOST_GOALS} goals. Change one that was dropped.`,
    );
  }
  await ctx.db
    .insertInto('goals')
    .values({...columnsOf(goal), therapistId: patient.therapistId})
    .execute();
  return publish(ctx, patient, goal);
}

async function edit(ctx) {
  const before = viewOf(ctx.record);
  const {changes, clashes} = goalEdits.mergeEdit(before, ctx.body);
  if (!isEmpty(clashes)) {
    throw conflict('conflict', 'This was changed on another device.', {
      current: clashes,
    });
  }
  const goal = withTargetRead(changedGoal(before, changes, ctx.now));
  if (isEmpty(goalEdits.changedFields(before, goal))) return before;
  await ctx.db
    .updateTable('goals')
    .set(columnsOf(goal))
    .where('id', '=', goal.id)
    .execute();
  return publish(ctx, await patientOf(ctx, goal.patientId), goal, before);
}

async function list(ctx) {
  const {items, next} = await page(
    ctx.own('goals').selectAll().where('patientId', '=', ctx.record.id),
    ctx.query,
    {by: ['createdAt', 'id'], direction: 'desc'},
  );
  return {items: items.map(viewOf), next};
}

export const goalRoutes = [
  {
    method: 'POST',
    path: '/patients/:id/goals',
    summary: 'Set a goal',
    role: 'therapist',
    owns: 'patients',
    body: newGoalSchema,
    handle: create,
  },
  {
    method: 'GET',
    path: '/patients/:id/goals',
    summary: 'List a patient’s goals, newest first',
    role: 'therapist',
    owns: 'patients',
    query: pageQuery,
    handle: list,
  },
  {
    method: 'PATCH',
    path: '/goals/:id',
    summary: 'Change a goal, or mark it as met, dropped or open',
    role: 'therapist',
    owns: 'goals',
    body: goalEditSchema,
    handle: edit,
  },
];
