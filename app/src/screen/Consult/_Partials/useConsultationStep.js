import {useToast} from '../../../components';
import {useMoveConsultationMutation} from '../../../services/consultations';

/** `take(step)` resolves to whether it worked, and shows why if it did not. */
export default function useConsultationStep({id, patientId}) {
  const toast = useToast();
  const [move, {isLoading, originalArgs}] = useMoveConsultationMutation();
  async function take(step) {
    const {error} = await move({id, patientId, step});
    if (error) toast(error.message, {tone: 'danger'});
    return !error;
  }
  return {take, underWay: isLoading ? originalArgs.step : null};
}
