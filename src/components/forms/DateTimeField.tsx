import type {ReactElement} from 'react';
import {type DateTimeInputProps, getPlatform} from '../../services/platform';
import {Field} from './Field';

export function DateTimeField({
  error,
  ...props
}: DateTimeInputProps & {error?: string}): ReactElement {
  const {DateTimeInput} = getPlatform();
  return (
    <Field label={props.label} error={error}>
      <DateTimeInput {...props} />
    </Field>
  );
}
