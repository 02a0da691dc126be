import type {IncomingHttpHeaders} from 'node:http';
import {groupBy, mapValues, pick} from 'es-toolkit';
import type {Reply, RequestHandler} from './httpServer';
import {isItemId, type StandInItem, type Statement, type Value} from './wikidataItems';

const MAX_IDS = 50;
const MAX_SEARCH_LENGTH = 300;

function toDataValue(value: Value): object {
  if (typeof value === 'string') {
    return isItemId(value)
      ? {
          type: 'wikibase-entityid',
          value: {'entity-type': 'item', 'numeric-id': Number(value.slice(1)), id: value},
        }
      : {type: 'string', value};
  }
  if ('time' in value) {
    return {type: 'time', value};
  }
  return {type: 'amount' in value ? 'quantity' : 'monolingualtext', value};
}

function toSnak({property, value}: Statement): object {
  return value === undefined
    ? {snaktype: 'somevalue', property}
    : {snaktype: 'value', property, datavalue: toDataValue(value)};
}

function mapByProperty(statements: Statement[], convert: (statement: Statement) => object): object {
  return mapValues(
    groupBy(statements, statement => statement.property),
    group => group.map(convert),
  );
}

/** Converts an item to the shape that `wbgetentities` returns. */
export function toEntity(item: StandInItem): Record<string, unknown> {
  return {
    type: 'item',
    id: item.id,
    labels: mapValues(item.labels, (value, language) => ({language, value})),
    descriptions: item.description ? {en: {language: 'en', value: item.description}} : {},
    aliases: item.aliases ? {en: item.aliases.map(value => ({language: 'en', value}))} : {},
    sitelinks: item.article ? {enwiki: {site: 'enwiki', title: item.article}} : {},
    claims: mapByProperty(item.statements, statement => ({
      type: 'statement',
      rank: statement.rank ?? 'normal',
      mainsnak: toSnak(statement),
      qualifiers: statement.qualifiers && mapByProperty(statement.qualifiers, toSnak),
    })),
  };
}

export function checkUserAgent(headers: IncomingHttpHeaders): Reply | undefined {
  const hasContact = /^\S+\/\S+ \(.+\)/.test(headers['user-agent'] ?? '');
  return hasContact ? undefined : {status: 403, violation: 'User-Agent policy'};
}

function getEntities(items: Map<string, StandInItem>, query: URLSearchParams): Reply {
  const ids = query.get('ids')?.split('|') ?? [
    [...items.values()].find(item => item.article === query.get('titles'))?.id ?? '-1',
  ];
  if (ids.length > MAX_IDS) {
    return {body: {error: {code: 'toomanyvalues'}}, violation: 'id limit'};
  }
  const fields = ['type', 'id', ...(query.get('props') ?? '').split('|')];
  const entities = ids.map(id => {
    const item = items.get(id);
    return [id, item ? pick(toEntity(item), fields) : {id, missing: ''}];
  });
  return {body: {entities: Object.fromEntries(entities), success: 1}};
}

function searchStatements(items: Map<string, StandInItem>, text: string): Reply {
  if (text.length > MAX_SEARCH_LENGTH) {
    return {body: {error: {code: 'request_too_long'}}, violation: 'search length limit'};
  }
  const conditions = text.replace('haswbstatement:', '').split('|');
  const hits = [...items.values()].filter(item =>
    item.statements.some(({property, value}) => conditions.includes(`${property}=${value}`)),
  );
  return {body: {query: {search: hits.map(item => ({ns: 0, title: item.id}))}}};
}

/** `items` is keyed by requested id, so an entry whose item has another id is a redirect. */
export function createWikidataHandler(items: Map<string, StandInItem>): RequestHandler {
  return ({searchParams}, headers) =>
    checkUserAgent(headers) ??
    (searchParams.get('action') === 'wbgetentities'
      ? getEntities(items, searchParams)
      : searchStatements(items, searchParams.get('srsearch') ?? ''));
}
