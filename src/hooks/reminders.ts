import type {Reminder, ReminderList} from '@foyer/core/reminders/reminder';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api, fetchJson} from '../services/api';
import {persistQuery, queryClient} from '../services/queryClient';
import {FOR_YOU_QUERY_KEY} from './comingSoon';
import {useIsSignedIn} from './session';

const REMINDERS_QUERY_KEY = ['reminders'];

/** The member's pending reminders. */
export function useRemindersQuery(): UseQueryResult<Reminder[]> {
  return useQuery({
    queryKey: REMINDERS_QUERY_KEY,
    queryFn: async ({signal}) =>
      (await fetchJson<ReminderList>('/reminders', {}, signal)).reminders,
    enabled: useIsSignedIn(),
    persister: persistQuery,
  });
}

export async function saveReminder(titleId: string, isSet: boolean): Promise<void> {
  await (isSet ? api.post('/reminders', {titleId}) : api.delete(`/reminders/${titleId}`));
  void queryClient.invalidateQueries({queryKey: FOR_YOU_QUERY_KEY});
  // Invalidation alone would reuse a first fetch that began before this change.
  await queryClient.cancelQueries({queryKey: REMINDERS_QUERY_KEY});
  await queryClient.invalidateQueries({queryKey: REMINDERS_QUERY_KEY});
}
