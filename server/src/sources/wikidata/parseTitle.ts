import {fillUrlTemplate, WATCH_SERVICES} from '@foyer/core/catalogue/watchServices';
import {compact, omit, sortBy, uniq} from 'es-toolkit';
import type {Claim} from 'wikibase-sdk';
import {z} from 'zod';
import type {CreditReading, TitleReading} from '../../catalogue/reading';
import {countSchema, createTrailer, textSchema} from '../fields';
import {
  CREDIT_PROPERTIES,
  ITEMS,
  MINUTES_PER_UNIT,
  MPA_RATINGS,
  PROPERTIES,
  STUDIO_PROPERTIES,
  TITLE_CLASSES,
} from './identifiers';
import {
  dateSchema,
  getBestValues,
  getClaims,
  getClaimValue,
  getExternalIds,
  getItemIds,
  getItemName,
  getQualifiers,
  getValues,
  type Item,
  itemIdSchema,
  itemUriSchema,
} from './item';
import {parseDates} from './parseDates';
import type {Labels, References} from './references';

const TERM_PROPERTIES = [
  PROPERTIES.genre,
  PROPERTIES.language,
  PROPERTIES.countryOfOrigin,
  PROPERTIES.award,
  PROPERTIES.nomination,
  PROPERTIES.filmingLocation,
  PROPERTIES.setting,
  PROPERTIES.partOfSeries,
  PROPERTIES.franchise,
];

const CRITIC_SCORES = [
  {
    source: 'Rotten Tomatoes',
    reviewerId: ITEMS.rottenTomatoes,
    schema: z.string().regex(/^\d{1,3}%$/),
  },
  {source: 'Metacritic', reviewerId: ITEMS.metacritic, schema: z.string().regex(/^\d{1,3}\/100$/)},
] as const;

const originalTitleSchema = z.object({text: textSchema}).transform(value => value.text);
const ordinalSchema = z.coerce.number().pipe(countSchema);
const amountSchema = z.object({amount: ordinalSchema}).transform(value => value.amount);
const minutesSchema = z
  .object({amount: z.coerce.number(), unit: itemUriSchema})
  .transform(({amount, unit}) => Math.round(amount * (MINUTES_PER_UNIT[unit] ?? 0)))
  .pipe(countSchema);

function getKind(item: Item): TitleReading['kind'] | undefined {
  const classIds = getItemIds(item, PROPERTIES.instanceOf);
  const kind = Object.entries(TITLE_CLASSES).find(([classId]) => classIds.includes(classId))?.[1];
  return kind ?? (classIds.includes(ITEMS.episode) ? 'episode' : undefined);
}

function getNames(ids: string[], labels: Labels): string[] {
  return uniq(ids.flatMap(id => labels.get(id)?.name ?? []));
}

/** Returns the item that `claim` refers to, if it has a name. */
function getTarget(claim: Claim, labels: Labels): {id: string; name: string} | undefined {
  const label = labels.get(getClaimValue(claim, itemIdSchema) ?? '');
  return label?.name ? {id: label.canonicalId, name: label.name} : undefined;
}

function parseCharacter(claim: Claim, labels: Labels): string | undefined {
  const itemNames = getNames(getQualifiers(claim, PROPERTIES.character, itemIdSchema), labels);
  const names =
    itemNames.length > 0 ? itemNames : getQualifiers(claim, PROPERTIES.characterName, textSchema);
  return names.join(' / ') || undefined;
}

function parseCredits(item: Item, labels: Labels): CreditReading[] {
  return Object.entries(CREDIT_PROPERTIES).flatMap(([property, role]) =>
    getClaims(item, property).flatMap(claim => {
      const person = getTarget(claim, labels);
      return person
        ? {personId: person.id, name: person.name, role, character: parseCharacter(claim, labels)}
        : [];
    }),
  );
}

function parseStudios(item: Item, labels: Labels): TitleReading['studios'] {
  return Object.entries(STUDIO_PROPERTIES).flatMap(([property, role]) =>
    getClaims(item, property)
      .flatMap(claim => getTarget(claim, labels) ?? [])
      .map(studio => ({...studio, role})),
  );
}

function parseFranchise(item: Item, labels: Labels): TitleReading['franchise'] {
  const candidates = [
    ...getClaims(item, PROPERTIES.partOfSeries),
    ...getClaims(item, PROPERTIES.franchise),
  ].flatMap(claim => {
    const series = getTarget(claim, labels);
    const [order] = getQualifiers(claim, PROPERTIES.ordinal, ordinalSchema);
    return series && !/^list of /i.test(series.name) ? {...series, order} : [];
  });
  return candidates.find(candidate => candidate.order) ?? candidates[0];
}

/** Takes each reviewer's most recent score. */
function parseScores(item: Item): TitleReading['scores'] {
  const claims = sortBy(getClaims(item, PROPERTIES.reviewScore), [
    claim => getQualifiers(claim, PROPERTIES.pointInTime, dateSchema)[0] ?? '',
  ]);
  return CRITIC_SCORES.flatMap(({source, reviewerId, schema}) => {
    const score = claims
      .filter(claim => getQualifiers(claim, PROPERTIES.reviewer, itemIdSchema).includes(reviewerId))
      .flatMap(claim => getClaimValue(claim, schema) ?? [])
      .at(-1);
    return score ? {source, value: parseInt(score, 10)} : [];
  });
}

function parseWatchLinks(item: Item): TitleReading['watchLinks'] {
  return WATCH_SERVICES.flatMap(service => {
    const [url] = Object.entries(service.titleUrls).flatMap(([property, template]) =>
      getBestValues(item, property, textSchema).map(value =>
        fillUrlTemplate(template, encodeURI(value)),
      ),
    );
    return url ? {serviceId: service.id, url} : [];
  });
}

/** A YouTube id without the role of trailer is often the whole film. */
function parseTrailers(item: Item): TitleReading['trailers'] {
  return getClaims(item, PROPERTIES.youtubeId)
    .filter(claim =>
      getQualifiers(claim, PROPERTIES.objectRole, itemIdSchema).includes(ITEMS.trailer),
    )
    .flatMap(claim => getClaimValue(claim, textSchema) ?? [])
    .map(youtubeId => createTrailer(youtubeId, 'trailer'));
}

/** Lists the items whose labels `parseWikidataTitle` needs. */
export function listTitleReferences(item: Item): References {
  const creditProperties = Object.keys(CREDIT_PROPERTIES);
  const characterIds = creditProperties
    .flatMap(property => getClaims(item, property))
    .flatMap(claim => getQualifiers(claim, PROPERTIES.character, itemIdSchema));
  const placeIds = getClaims(item, PROPERTIES.publicationDate).flatMap(claim =>
    getQualifiers(claim, PROPERTIES.publicationPlace, itemIdSchema),
  );
  return {
    personIds: getItemIds(item, ...creditProperties),
    studioIds: getItemIds(item, ...Object.keys(STUDIO_PROPERTIES)),
    workIds: getItemIds(item, PROPERTIES.basedOn),
    termIds: [...getItemIds(item, ...TERM_PROPERTIES), ...characterIds, ...placeIds],
  };
}

/** Returns undefined for an item that is no film, series or episode, or that has no name. */
export function parseWikidataTitle(item: Item, labels: Labels): TitleReading | undefined {
  const kind = getKind(item);
  const [name, ...otherNames] = uniq(
    compact([
      getItemName(item),
      ...getValues(item, PROPERTIES.title, originalTitleSchema),
      ...Object.values(item.aliases).flat(),
    ]),
  );
  if (!kind || !name) {
    return undefined;
  }
  const getTerms = (property: string): string[] => getNames(getItemIds(item, property), labels);
  return {
    kind,
    name,
    otherNames,
    isAdult: getItemIds(item, PROPERTIES.instanceOf, PROPERTIES.genre).includes(
      ITEMS.pornographicFilm,
    ),
    ...parseDates(item, kind, labels),
    runtimeMin: getBestValues(item, PROPERTIES.duration, minutesSchema)[0],
    genres: getTerms(PROPERTIES.genre),
    languages: getTerms(PROPERTIES.language),
    countries: getTerms(PROPERTIES.countryOfOrigin),
    ageRating: getBestValues(item, PROPERTIES.mpaRating, itemIdSchema).map(
      id => MPA_RATINGS[id],
    )[0],
    scores: parseScores(item),
    trailers: parseTrailers(item),
    watchLinks: parseWatchLinks(item),
    credits: parseCredits(item, labels),
    studios: parseStudios(item, labels),
    awards: getTerms(PROPERTIES.award),
    nominations: getTerms(PROPERTIES.nomination),
    filmingLocations: getTerms(PROPERTIES.filmingLocation),
    settings: getTerms(PROPERTIES.setting),
    basedOnNovel:
      getItemIds(item, PROPERTIES.basedOn).some(id => labels.get(id)?.isNovel) || undefined,
    sourceWorks: getTerms(PROPERTIES.basedOn),
    franchise: parseFranchise(item, labels),
    seasonCount: getBestValues(item, PROPERTIES.seasonCount, amountSchema)[0],
    episodeCount: getBestValues(item, PROPERTIES.episodeCount, amountSchema)[0],
    externalIds: omit(getExternalIds(item), ['imdb']),
  };
}
