import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {getErrorMessage} from '../../services/api';
import {Button} from '../Button';
import {type InputProps, TextField} from './TextField';

export interface SingleFieldFormProps extends InputProps {
  schema: z.ZodString;
  submitLabel: string;
  submitVariant?: 'primary' | 'secondary';
  /** A rejection is shown under the field, which keeps its text. */
  onSubmit(value: string): Promise<unknown> | void;
}

export function SingleFieldForm({
  schema,
  submitLabel,
  submitVariant,
  defaultValue = '',
  onSubmit,
  ...inputProps
}: SingleFieldFormProps): ReactElement {
  const {control, handleSubmit, reset, setError, formState} = useForm({
    resolver: zodResolver(z.object({value: schema})),
    defaultValues: {value: defaultValue},
  });
  const {field, fieldState} = useController({control, name: 'value'});

  const submitForm = handleSubmit(async ({value}) => {
    try {
      await onSubmit(value);
      // A form that edits a value keeps the saved text; one that creates something empties.
      reset({value: defaultValue ? value : ''});
    } catch (error) {
      setError('value', {message: getErrorMessage(error)});
    }
  });

  return (
    <>
      <TextField
        {...inputProps}
        value={field.value}
        error={fieldState.error?.message}
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
      />
      <Button
        variant={submitVariant}
        label={submitLabel}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
