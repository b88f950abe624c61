import {NO_FOLLOW_UPS} from '#domain/follow-ups/blank-state.js';
import {useRecord} from '../../hook/data';
import BookingCard from './_Partials/BookingCard';
import useDueActions from './useDueActions';

export default function NextFollowUp({patient}) {
  const state = useRecord('followUpState', patient.id) ?? NO_FOLLOW_UPS;
  const {onAction, dialog} = useDueActions();
  return (
    <>
      <BookingCard {...{patient, state, onAction}} />
      {dialog}
    </>
  );
}
