import times from 'lodash/times';
import {anExercise} from '#domain/plans/testing/items.js';
import {fill, renderApp, see, tap, withServer} from '../../../../testing';
import {caseloadOn} from '../testing/caseload';

const mockDrawn = [];

// Every part of the editor holds text, so the texts drawn show which parts redrew.
jest.mock('../../../components/Text', () => {
  const {default: Text} = jest.requireActual('../../../components/Text');
  return {
    __esModule: true,
    default(props) {
      mockDrawn.push(props.children);
      return <Text {...props} />;
    },
  };
});

const server = withServer();

test('a keystroke in a plan of 50 items redraws only its own item', async () => {
  const {therapist, patientId, draft} = await caseloadOn(server);
  const items = times(50, (index) => anExercise({name: `Drill ${index}.`}));
  const {id} = await draft({items});
  await renderApp(therapist, 'PlanEditor', {patientId, planId: id});
  await tap(/^Drill 0\./);
  await tap(/^Drill 1\./);
  await see(/holds at most 50 items/);
  await see('Week at a glance');

  mockDrawn.length = 0;
  await fill('Reps', '15');
  // The field answers first.
  expect(mockDrawn).toEqual([
    'Reps',
    '1 to 500',
    'Drill 1.',
    expect.stringMatching(/^2\s×\s15/),
  ]);
});
