import {getEndsByInstant} from '@foyer/core/search/filterValues';
import {addHours} from 'date-fns/addHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {isSameDay} from 'date-fns/isSameDay';
import {lightFormat} from 'date-fns/lightFormat';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentMinute} from '../../hooks/clock';
import {formatDuration} from '../../i18n/format';
import {DateTimeField} from '../forms/DateTimeField';
import {SwitchRow} from '../forms/SwitchRow';
import type {FilterFieldProps} from './filterFieldProps';

function getDefaultEndsBy(now: Date): string {
  return lightFormat(roundToNearestMinutes(addHours(now, 2), {nearestTo: 15}), 'HH:mm');
}

export function EndsByField({values: {endsBy}, onChange}: FilterFieldProps): ReactElement {
  const {t} = useTranslation();
  const now = useCurrentMinute();
  const describeEnd = (end: Date): string =>
    t(isSameDay(end, now) ? 'filters.endsToday' : 'filters.endsTomorrow', {
      duration: formatDuration(differenceInMinutes(end, now)),
    });

  return (
    <>
      <SwitchRow
        icon="clock-outline"
        label={t('filters.endsBy')}
        detail={endsBy ? describeEnd(getEndsByInstant(endsBy, now)) : t('filters.endsByDetail')}
        value={endsBy !== undefined}
        onChange={isOn => onChange({endsBy: isOn ? getDefaultEndsBy(now) : undefined})}
      />
      {endsBy !== undefined && (
        <DateTimeField
          label={t('filters.endsByTime')}
          mode="time"
          value={endsBy}
          onChange={time => onChange({endsBy: time})}
        />
      )}
    </>
  );
}
