import {titleIdSchema} from '@foyer/core/catalogue/ids';
import {FIRST_CATALOGUE_YEAR} from '@foyer/core/catalogue/titleCard';
import {creditRoleSchema, studioRoleSchema} from '@foyer/core/catalogue/titlePage';
import {uniqBy} from 'es-toolkit';
import {z} from 'zod';
import {storeFilmography} from '../../catalogue/store';
import type {EntityKind} from '../../catalogue/tables';
import {allowUnknown, textSchema} from '../fields';
import type {ProviderClient} from '../requests/client';
import {PRIORITIES, scheduleTasks} from '../tasks/queue';
import {fetchItems, runSparqlQuery} from './api';
import {
  CREDIT_PROPERTIES,
  ITEMS,
  PROPERTIES,
  STUDIO_PROPERTIES,
  TITLE_CLASSES,
} from './identifiers';
import {itemUriSchema} from './item';
import {storeEntityItems} from './references';

const rowSchema = z.object({
  item: itemUriSchema,
  titleId: titleIdSchema,
  role: z.union([creditRoleSchema, studioRoleSchema]),
  classId: itemUriSchema,
  name: textSchema,
  year: allowUnknown(z.string().regex(/^\d{4}$/)),
  character: allowUnknown(textSchema),
});

function buildLabelPatterns(subject: string): string {
  return ['en', 'mul']
    .map(language => {
      const label = `${subject}_${language}`;
      return `OPTIONAL { ${subject} rdfs:label ${label} FILTER(LANG(${label}) = "${language}") }`;
    })
    .join(' ');
}

function buildFilmographyQuery(entityId: string, kind: EntityKind): string {
  const creditPatterns = Object.entries(
    kind === 'person' ? CREDIT_PROPERTIES : STUDIO_PROPERTIES,
  ).map(
    ([property, role]) =>
      `{ ?credit ps:${property} wd:${entityId}. ?item p:${property} ?credit. BIND("${role}" AS ?role) }`,
  );
  const classes = Object.keys(TITLE_CLASSES).map(classId => `wd:${classId}`);
  return `
    SELECT ?item ?role (MIN(?imdbId) AS ?titleId) (SAMPLE(?class) AS ?classId)
      (SAMPLE(?itemName) AS ?name) (MIN(?dateYear) AS ?year) (SAMPLE(?partName) AS ?character)
    WHERE {
      ${creditPatterns.join(' UNION ')}
      ?item wdt:${PROPERTIES.imdbId} ?imdbId; wdt:${PROPERTIES.instanceOf} ?class.
      FILTER(?class IN (${classes.join(', ')}))
      FILTER NOT EXISTS { ?credit wikibase:rank wikibase:DeprecatedRank }
      FILTER NOT EXISTS { ?item wdt:${PROPERTIES.genre} wd:${ITEMS.pornographicFilm} }
      ${buildLabelPatterns('?item')}
      OPTIONAL { ?item wdt:${PROPERTIES.title} ?originalTitle }
      OPTIONAL { ?item wdt:${PROPERTIES.publicationDate}|wdt:${PROPERTIES.startTime} ?date FILTER(isLiteral(?date)) }
      OPTIONAL { ?credit pq:${PROPERTIES.character} ?part. ${buildLabelPatterns('?part')} }
      OPTIONAL { ?credit pq:${PROPERTIES.characterName} ?partText }
      BIND(COALESCE(?item_en, ?item_mul, ?originalTitle) AS ?itemName)
      BIND(COALESCE(?part_en, ?part_mul, ?partText) AS ?partName)
      BIND(YEAR(?date) AS ?dateYear)
    } GROUP BY ?item ?role`;
}

/** Refreshes a person or a studio, stores all their credits and schedules the titles not yet fetched. */
export async function completeFilmography(client: ProviderClient, entityId: string): Promise<null> {
  const {context} = client;
  const entity = await context.db
    .selectFrom('entities')
    .select('kind')
    .where('id', '=', entityId)
    .executeTakeFirst();
  const item = entity && (await fetchItems(client, [entityId], 'details')).get(entityId);
  if (!item) {
    return null;
  }
  await storeEntityItems(client, [{item, kind: entity.kind}]);

  const rows = await runSparqlQuery(client, buildFilmographyQuery(item.id, entity.kind), rowSchema);
  const credits = uniqBy(rows, row => `${row.titleId}:${row.role}`).map(row => ({
    titleId: row.titleId,
    kind: TITLE_CLASSES[row.classId] ?? 'movie',
    name: row.name,
    releaseDate: row.year,
    role: row.role,
    character: row.character,
  }));
  if (credits.length > 0) {
    await storeFilmography(context, entityId, credits);
  }
  await scheduleTasks(
    context.db,
    rows
      .filter(row => !row.year || Number(row.year) >= FIRST_CATALOGUE_YEAR)
      .map(row => ({
        queue: 'wikidata',
        key: row.titleId,
        remoteId: row.item,
        priority: PRIORITIES.current,
      })),
  );
  return null;
}
