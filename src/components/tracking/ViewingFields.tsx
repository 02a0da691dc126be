import type {Day} from '@foyer/core/dates';
import type {Viewing} from '@foyer/core/library/records';
import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/clock';
import {DateTimeField} from '../forms/DateTimeField';
import {SwitchRow} from '../forms/SwitchRow';
import {TextField} from '../forms/TextField';
import {RatingInput} from './RatingInput';

interface ViewingFieldsProps {
  control: Control<Viewing>;
  /** The date to restore when "date unknown" is switched off again. */
  initialDay: Day | null;
}

export function ViewingFields({control, initialDay}: ViewingFieldsProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const watchedOn = useController({control, name: 'watchedOn'});
  const rating = useController({control, name: 'rating'});
  const note = useController({control, name: 'note'});
  return (
    <>
      <RatingInput value={rating.field.value} onChange={rating.field.onChange} />
      {watchedOn.field.value !== null && (
        <DateTimeField
          mode="date"
          label={t('library.editor.date')}
          maximumDay={today}
          value={watchedOn.field.value}
          onChange={watchedOn.field.onChange}
          error={watchedOn.fieldState.error?.message}
        />
      )}
      <SwitchRow
        label={t('library.editor.unknownDate')}
        value={watchedOn.field.value === null}
        onChange={isUnknown => watchedOn.field.onChange(isUnknown ? null : (initialDay ?? today))}
      />
      <TextField
        multiline
        label={t('library.editor.note')}
        placeholder={t('library.editor.notePlaceholder')}
        value={note.field.value ?? ''}
        onChangeText={note.field.onChange}
        error={note.fieldState.error?.message}
      />
    </>
  );
}
