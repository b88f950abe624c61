import {memo} from 'react';
import FollowUpSection from '../../FollowUps/FollowUpSection';
import RecentHistorySection from '../../History/RecentHistorySection';
import PlanSection from '../../Plans/PlanSection';
import Details from './Details';
import Photos from './Photos';

/** The part of the profile that is looked up, not read each time. */
function Record({patient}) {
  return (
    <>
      <PlanSection patientId={patient.id} />
      <FollowUpSection patient={patient} />
      <Details patient={patient} />
      <Photos patient={patient} />
      <RecentHistorySection patientId={patient.id} />
    </>
  );
}

export default memo(Record);
