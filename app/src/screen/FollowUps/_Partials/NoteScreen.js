import {Screen} from '../../../components';
import NextDateBar from './NextDateBar';
import NoteFields from './NoteFields';
import useFooterHasRoom from './useFooterHasRoom';

/** A note's fields. The next date sits by the buttons, in reach while the keyboard is open. */
export default function NoteScreen({
  form,
  patientId,
  today,
  series,
  isNew,
  above,
  buttons,
  children,
  ...screen
}) {
  const isInFooter = useFooterHasRoom();
  const nextDate = (
    <NextDateBar control={form.control} {...{patientId, today, isNew}} />
  );
  return (
    <Screen
      padded
      {...screen}
      footer={
        <>
          {isInFooter && nextDate}
          {buttons}
        </>
      }
    >
      {above}
      <NoteFields {...{form, today, series, isNew}}>
        {isInFooter ? null : nextDate}
      </NoteFields>
      {children}
    </Screen>
  );
}
