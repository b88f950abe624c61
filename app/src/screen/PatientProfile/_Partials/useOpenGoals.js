import {useState} from 'react';
import {inReadingOrder} from '#domain/goals/goals.js';
import useFollowUpEdits from '../../../hook/useFollowUpEdits';
import {useFollowUpRecord} from '../../FollowUps/useFollowUps';

/** A tick for each open goal, which follows `areMet` until it is tapped. */
export default function useOpenGoals(patient, areMet) {
  const edits = useFollowUpEdits();
  const {goals} = useFollowUpRecord(patient.id);
  const [tapped, setTapped] = useState({});
  const open = inReadingOrder(goals).filter(({state}) => state === 'open');
  const isTicked = ({id}) => tapped[id] ?? areMet;
  const ticked = open.filter(isTicked);
  return {
    tickedCount: ticked.length,
    ticks: open.map((goal) => ({
      id: goal.id,
      label: goal.text,
      value: isTicked(goal),
      onChange: (value) => setTapped({...tapped, [goal.id]: value}),
    })),
    async markTickedAsMet() {
      for (const goal of ticked) {
        await edits.changeGoal(patient, goal, {state: 'met'});
      }
    },
  };
}
