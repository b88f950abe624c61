import {useEffect, useRef} from 'react';
import {useWithdrawGoodNews} from '../../components/Overlay';
import {useUnsentCounts} from '../../hook/data';

/** An edit is "saved" once it is on the phone. If the server then refuses it, that toast must go. */
export default function TakeBackSaved() {
  const {refused} = useUnsentCounts();
  const withdraw = useWithdrawGoodNews();
  const before = useRef(refused);
  useEffect(() => {
    if (refused > before.current) withdraw();
    before.current = refused;
  }, [refused, withdraw]);
  return null;
}
