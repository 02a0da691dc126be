import {hash} from 'node:crypto';
import {EXTERNAL_SOURCES, type ExternalIds} from '@foyer/core/catalogue/ids';
import {groupBy} from 'es-toolkit';
import {getArtworkUrl} from '../../artwork/keys';
import type {MergedTitle} from '../merge/mergeReadings';
import {normalizeCountry} from '../merge/vocabulary';
import type {EntityReading, TitleReading} from '../reading';
import {getGenreGroup} from '../similar/genreGroup';
import type {Row} from './bulkWrites';

export type IdentifiedTitle = MergedTitle & {id: string};
export type NamedEntity = Pick<EntityReading, 'id' | 'kind' | 'name'>;

function toInteger(value: number | undefined): number | undefined {
  return value === undefined ? undefined : Math.round(value);
}

export function toTitleRow(title: IdentifiedTitle): Row<'titles'> {
  const {episodes} = title;
  return {
    id: title.id,
    kind: title.kind === 'series' ? 'series' : 'movie',
    name: title.name,
    otherNames: title.otherNames,
    year: title.year,
    releaseDate: title.releaseDate,
    runtimeMin: toInteger(title.runtimeMin),
    ageRating: title.ageRating,
    genres: title.genres,
    languages: title.languages,
    countries: title.countries,
    score: title.score,
    criticScore: toInteger(title.criticScore),
    popularity: toInteger(title.popularity),
    posterUrl: getArtworkUrl(title.poster),
    backdropUrl: getArtworkUrl(title.backdrop),
    plot: title.plot,
    storyText: title.storyText,
    awards: title.awards,
    filmingLocations: title.filmingLocations,
    settings: title.settings,
    basedOnNovel: title.basedOnNovel,
    franchiseId: title.franchise?.id,
    franchiseName: title.franchise?.name,
    franchiseOrder: toInteger(title.franchise?.order),
    seriesStatus: title.seriesStatus,
    genreGroup: getGenreGroup(title),
    episodesHash: episodes.length > 0 ? hash('sha1', JSON.stringify(episodes)) : null,
    isListed: true,
  };
}

export function toEpisodeRows(title: IdentifiedTitle): Row<'episodes'>[] {
  return title.episodes.map(episode => ({
    titleId: title.id,
    season: episode.season,
    number: episode.number,
    name: episode.name,
    airDate: episode.airDate,
    runtimeMin: toInteger(episode.runtimeMin),
    score: episode.score,
    plot: episode.plot,
    stillUrl: getArtworkUrl(episode.still),
  }));
}

export function toCreditRows(title: IdentifiedTitle): Row<'credits'>[] {
  const credits = [
    ...title.credits.map(({personId, role, character}) => ({entityId: personId, role, character})),
    ...title.studios.map(({id, role}) => ({entityId: id, role, character: undefined})),
  ];
  return Object.values(groupBy(credits, credit => credit.role)).flatMap(sameRoleCredits =>
    sameRoleCredits.flatMap(({entityId, role, character}, billingOrder) =>
      entityId
        ? {
            entityId,
            titleId: title.id,
            role,
            character,
            billingOrder,
            titlePopularity: Math.round(title.popularity),
          }
        : [],
    ),
  );
}

/** Lists the people and studios that `title` credits by id. */
export function listCreditedEntities({credits = [], studios = []}: TitleReading): NamedEntity[] {
  return [
    ...credits.map(({personId, name}) => ({id: personId, kind: 'person', name})),
    ...studios.map(({id, name}) => ({id, kind: 'studio', name})),
  ].filter((entity): entity is NamedEntity => entity.id !== undefined);
}

export function toEntityRow(entity: EntityReading): Row<'entities'> {
  const {image} = entity;
  return {
    id: entity.id,
    kind: entity.kind,
    name: entity.name,
    description: entity.description,
    imageUrl: getArtworkUrl(image),
    imageCreditUrl:
      image?.source === 'commons'
        ? `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(image.path)}`
        : null,
    birthDate: entity.birthDate,
    birthPlace: entity.birthPlace,
    deathDate: entity.deathDate,
    country: entity.country && normalizeCountry(entity.country),
    foundedYear: entity.foundedYear,
  };
}

export function toExternalIdRows(
  targetKind: Row<'externalIds'>['targetKind'],
  target: {id: string; externalIds?: ExternalIds},
): Row<'externalIds'>[] {
  return EXTERNAL_SOURCES.flatMap(source => {
    const externalId = target.externalIds?.[source];
    return externalId ? {source, externalId, targetKind, targetId: target.id} : [];
  });
}
