import {isFamilyRating} from '@foyer/core/catalogue/filters';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {fromByteArray} from 'base64-js';
import {fetchDailyPick} from '../../hooks/dailyPick';
import {api} from '../../services/api';
import {getPlatform} from '../../services/platform';
import {restoreSession} from '../../services/session';
import {cacheStorage} from '../../services/storage';
import {useGuestPreferences} from '../../store/guestPreferences';
import {useSession} from '../../store/session';

const CACHE_KEY = 'widgetPick.v1';
const ARTWORK_PIXEL_WIDTH = 640;

export interface WidgetPick {
  title: TitleCard;
  /** The backdrop, or else the poster. It is inline so that the widget renders offline. */
  artwork: `data:image${string}` | null;
}

async function fetchArtwork(path: string): Promise<WidgetPick['artwork']> {
  const {data} = await api.get<ArrayBuffer>(`${getPlatform().serverUrl}${path}`, {
    params: {width: ARTWORK_PIXEL_WIDTH},
    responseType: 'arraybuffer',
  });
  return `data:image/webp;base64,${fromByteArray(new Uint8Array(data))}`;
}

async function fetchAndCachePick(): Promise<WidgetPick | null> {
  const title = await fetchDailyPick();
  const artworkPath = title?.backdropUrl ?? title?.posterUrl;
  const artwork = artworkPath ? await fetchArtwork(artworkPath).catch(() => null) : null;
  const pick = title && {title, artwork};
  await cacheStorage.setItem(CACHE_KEY, JSON.stringify(pick));
  return pick;
}

async function readCachedPick(): Promise<WidgetPick | null> {
  return JSON.parse((await cacheStorage.getItem(CACHE_KEY)) ?? 'null');
}

/** Returns today's pick, or the last one when the request fails, if Family mode allows it. */
export async function loadWidgetPick(): Promise<WidgetPick | null> {
  // In a headless task the app has not mounted, so nothing has restored the session.
  if (!useSession.persist.hasHydrated()) {
    await restoreSession();
  }
  const pick = await fetchAndCachePick().catch(readCachedPick);
  const {familyMode} = useSession.getState().account ?? useGuestPreferences.getState();
  return pick && familyMode && !isFamilyRating(pick.title.ageRating) ? null : pick;
}
