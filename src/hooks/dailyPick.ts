import type {PickedTitle, PickReply} from '@foyer/core/discovery/picks';
import {useGuestPreferences} from '../store/guestPreferences';
import {useSession} from '../store/session';
import {fetchForToday} from './discoveryParams';

/** Fetches today's pick for the stored session. Outside the app, call restoreSession first. */
export async function fetchDailyPick(): Promise<PickedTitle | null> {
  const {familyMode} = useSession.getState().account ?? useGuestPreferences.getState();
  return (await fetchForToday<PickReply>('/daily-pick', {family: familyMode})).pick;
}
