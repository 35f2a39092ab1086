import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {TextField} from '../TextField/TextField';

/**
 * A TextField bound to react-hook-form. `format` is an input mask, and
 * `translateError` turns the schema's message into the user's language.
 */
export function FormTextField({
  control,
  name,
  format = text => text,
  translateError = message => message,
  ref,
  ...textFieldProps
}) {
  const {field, fieldState} = useController({control, name});
  const inputRef = useRef(null);
  useImperativeHandle(field.ref, () => inputRef.current);
  useImperativeHandle(ref, () => inputRef.current);

  return (
    <TextField
      ref={inputRef}
      value={field.value}
      onChangeText={text => field.onChange(format(text))}
      onBlur={field.onBlur}
      error={fieldState.error && translateError(fieldState.error.message)}
      {...textFieldProps}
    />
  );
}
