import type {Provider, Score, ScoreSource, WatchLink} from '@foyer/core/catalogue/titlePage';
import {WATCH_SERVICES} from '@foyer/core/catalogue/watchServices';
import type {IdentifiedTitle} from '../storage/rows';

export function getWikidataUrl(itemId: string): string {
  return `https://www.wikidata.org/wiki/${itemId}`;
}

/** Returns the title's page at `provider`, or a search there when its id is unknown. */
export function getProviderUrl(provider: Provider, {id, externalIds}: IdentifiedTitle): string {
  switch (provider) {
    case 'wikidata':
      return getWikidataUrl(externalIds.wikidata ?? `Special:Search?search=${id}`);
    case 'simkl':
      return `https://simkl.com/${externalIds.simkl ?? `search/?q=${id}`}`;
    case 'omdb':
      return 'https://www.omdbapi.com/';
  }
}

function getScoreUrl(source: ScoreSource, title: IdentifiedTitle): string {
  const {rottenTomatoes, metacritic} = title.externalIds;
  const query = encodeURIComponent(title.name);
  switch (source) {
    case 'Internet Movie Database':
      return `https://www.imdb.com/title/${title.id}/`;
    case 'Rotten Tomatoes':
      return `https://www.rottentomatoes.com/${rottenTomatoes ?? `search?search=${query}`}`;
    case 'Metacritic':
      return `https://www.metacritic.com/${metacritic ?? `search/${query}`}/`;
    case 'Simkl':
      return getProviderUrl('simkl', title);
  }
}

function formatScoreValue(source: ScoreSource, value: number): string {
  if (source === 'Rotten Tomatoes') return `${value}%`;
  if (source === 'Metacritic') return `${value}/100`;
  return `${value.toFixed(1)}/10`;
}

export function listLinkedScores(title: IdentifiedTitle): Score[] {
  return title.scores.map(({source, value, votes}) => ({
    source,
    value: formatScoreValue(source, value),
    votes: votes ?? null,
    url: getScoreUrl(source, title),
  }));
}

export function listWatchLinks({watchLinks}: IdentifiedTitle): WatchLink[] {
  return WATCH_SERVICES.flatMap(service =>
    watchLinks
      .filter(link => link.serviceId === service.id)
      .map(({serviceId, url}) => ({serviceId, service: service.name, url})),
  );
}
