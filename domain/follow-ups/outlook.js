// The little that the always-loaded state holds of a patient's measures and goals.
import minBy from 'lodash/minBy.js';
import {excerpt} from '../history/timeline.js';
import {worsening} from '../measures/series.js';

export function withMeasures(state, followUps) {
  const [series] = worsening(followUps);
  if (!series) return {...state, worsening: null};
  const {name, unit, side = null, points} = series;
  const values = points.slice(-3).map(({value}) => value);
  return {
    ...state,
    worsening: {name, unit, side, values, date: points.at(-1).date},
  };
}

export function withGoals(state, goals) {
  const open = goals.filter((goal) => goal.state === 'open' && goal.date);
  const next = minBy(open, 'date');
  return {
    ...state,
    nextGoal: next
      ? {id: next.id, text: excerpt(next.text), date: next.date}
      : null,
  };
}
