import type {PickedTitle, PickReply} from '@foyer/core/discovery/picks';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useGuestPreferences} from '../store/guestPreferences';
import {useSession} from '../store/session';
import {fetchForToday, useRefetchOnNewDay} from './discoveryParams';
import {usePreferences} from './preferences';

/** Fetches today's pick for the stored session. Outside the app, call restoreSession first. */
export async function fetchDailyPick(): Promise<PickedTitle | null> {
  const {familyMode} = useSession.getState().account ?? useGuestPreferences.getState();
  return (await fetchForToday<PickReply>('/daily-pick', {family: familyMode})).pick;
}

export function useDailyPickQuery({enabled = true} = {}): UseQueryResult<PickedTitle | null> {
  const query = useQuery({
    queryKey: ['dailyPick', usePreferences().familyMode],
    queryFn: fetchDailyPick,
    enabled,
    meta: {dependsOnLibrary: true},
  });
  useRefetchOnNewDay(query);
  return query;
}
