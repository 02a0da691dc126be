import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../i18n/format';
import type {FilterFieldProps} from './filterFieldProps';
import {SliderField} from './SliderField';

const RUNTIME_STEP_MIN = 10;
/** The slider position that means no upper limit. */
const UNLIMITED_RUNTIME_MIN = 250;

export function MinScoreField({values: {minScore}, onChange}: FilterFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <SliderField
      label={t('filters.minScore')}
      valueText={minScore ? minScore.toFixed(1) : t('common.any')}
      value={minScore ?? 0}
      maximum={9.5}
      step={0.5}
      onChange={score => onChange({minScore: score || undefined})}
    />
  );
}

/** Two sliders. Moving one past the other moves both, so the range is never empty. */
export function RuntimeFields({values, onChange}: FilterFieldProps): ReactElement {
  const {t} = useTranslation();
  const {runtimeFrom = 0, runtimeTo = UNLIMITED_RUNTIME_MIN} = values;
  const formatLimit = (minutes?: number): string =>
    minutes ? formatDuration(minutes) : t('common.any');
  const setRange = (from: number, to: number): void =>
    onChange({
      runtimeFrom: from || undefined,
      runtimeTo: to < UNLIMITED_RUNTIME_MIN ? to : undefined,
    });

  return (
    <>
      <SliderField
        label={t('filters.runtimeFrom')}
        valueText={formatLimit(values.runtimeFrom)}
        value={runtimeFrom}
        maximum={UNLIMITED_RUNTIME_MIN - RUNTIME_STEP_MIN}
        step={RUNTIME_STEP_MIN}
        onChange={minutes => setRange(minutes, Math.max(minutes, runtimeTo))}
      />
      <SliderField
        label={t('filters.runtimeTo')}
        valueText={formatLimit(values.runtimeTo)}
        value={runtimeTo}
        minimum={RUNTIME_STEP_MIN}
        maximum={UNLIMITED_RUNTIME_MIN}
        step={RUNTIME_STEP_MIN}
        onChange={minutes => setRange(Math.min(minutes, runtimeFrom), minutes)}
      />
    </>
  );
}
