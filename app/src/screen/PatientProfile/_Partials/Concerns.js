import {useMemo} from 'react';
import {isOnCourse} from '#domain/patients/attention.js';
import {useAllClear} from '../../../hook/useAllClear';
import {useCase, useReasons} from '../../../hook/useCaseload';
import {useTranslation} from '../../../hook/useTranslation';
import {ATTENTION_KINDS} from '../../Patients/attentionKinds';
import NoticeLine from './NoticeLine';

// Every other reason has a notice, a line or a card of its own on the profile.
const SAID_ONLY_HERE = ['worsening', 'low-adherence'];

const AllClear = () => <NoticeLine {...useAllClear('profile.allClear')} />;

/** The lesser reasons for attention, or that there is none. */
export default function Concerns({patientId}) {
  const {t} = useTranslation('patients', {keyPrefix: 'attention'});
  const thisCase = useCase(patientId);
  const [row] = useReasons(
    useMemo(() => (thisCase ? [thisCase] : []), [thisCase]),
  );
  const reasons = row?.reasons ?? [];
  if (thisCase && isOnCourse(thisCase, reasons)) return <AllClear />;
  return reasons
    .filter(({kind}) => SAID_ONLY_HERE.includes(kind))
    .map((reason) => {
      const {icon, tone, factsOf} = ATTENTION_KINDS[reason.kind];
      const title = t(`${reason.kind}.reason`, factsOf(reason));
      return <NoticeLine key={reason.kind} {...{icon, tone, title}} />;
    });
}
