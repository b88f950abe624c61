import {useController} from 'react-hook-form';

const firstMessage = (error) =>
  error?.message ?? error?.root?.message ?? error?.find?.(Boolean)?.message;

/** Ties an input that takes `value`, `onChange` and `error` to one name in a form. */
export default function asField(Input) {
  return function Field({control, name, onChange, ...props}) {
    const {field, fieldState} = useController({control, name});
    return (
      <Input
        inputRef={field.ref}
        value={field.value}
        error={firstMessage(fieldState.error)}
        onChange={(value) => {
          field.onChange(value);
          onChange?.(value);
        }}
        {...props}
      />
    );
  };
}
