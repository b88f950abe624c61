import {memo} from 'react';
import {useController} from 'react-hook-form';
import {useStableCallback} from '../../hook/data';

const firstMessage = (error) =>
  error?.message ?? error?.root?.message ?? error?.find?.(Boolean)?.message;

/** Ties an input that takes `value`, `onChange` and `error` to one name in a form. */
export default function asField(Input) {
  // Each validation wakes every field. Only those that changed draw again.
  const SteadyInput = memo(Input);
  return memo(function Field({control, name, onChange, ...props}) {
    const {field, fieldState} = useController({control, name});
    const change = useStableCallback((value) => {
      field.onChange(value);
      onChange?.(value);
    });
    return (
      <SteadyInput
        inputRef={field.ref}
        value={field.value}
        error={firstMessage(fieldState.error)}
        onChange={change}
        {...props}
      />
    );
  });
}
