import {Store} from 'oxigraph';
import type {RequestHandler} from './httpServer';
import {checkUserAgent} from './wikidata';
import {isItemId, type StandInItem, type Statement, type Value} from './wikidataItems';

const PREFIXES = `
  PREFIX wd: <http://www.wikidata.org/entity/>
  PREFIX wdt: <http://www.wikidata.org/prop/direct/>
  PREFIX p: <http://www.wikidata.org/prop/>
  PREFIX ps: <http://www.wikidata.org/prop/statement/>
  PREFIX pq: <http://www.wikidata.org/prop/qualifier/>
  PREFIX xsd: <http://www.w3.org/2001/XMLSchema#>
`;

function toTerm(value: Value | undefined): string {
  if (value === undefined) return '[]';
  if (typeof value === 'string') return isItemId(value) ? `wd:${value}` : JSON.stringify(value);
  if ('time' in value) return `"${value.time.slice(1).replaceAll('-00', '-01')}"^^xsd:dateTime`;
  return 'amount' in value ? value.amount : `${JSON.stringify(value.text)}@${value.language}`;
}

function toPredicates({property, value, qualifiers = [], rank}: Statement): string[] {
  const details = [
    `ps:${property} ${toTerm(value)}`,
    ...qualifiers.map(qualifier => `pq:${qualifier.property} ${toTerm(qualifier.value)}`),
  ];
  if (rank === 'deprecated') {
    details.push('<http://wikiba.se/ontology#rank> <http://wikiba.se/ontology#DeprecatedRank>');
  }
  const statementNode = `p:${property} [${details.join('; ')}]`;
  return rank === 'deprecated'
    ? [statementNode]
    : [statementNode, `wdt:${property} ${toTerm(value)}`];
}

function toTurtle(item: StandInItem, query: string): string {
  const predicates = [
    `<http://wikiba.se/ontology#sitelinks> ${item.sitelinkCount ?? 0}`,
    `<http://schema.org/dateModified> "${item.modifiedAt?.toISOString()}"^^xsd:dateTime`,
    ...Object.entries(item.labels).map(
      ([language, text]) =>
        `<http://www.w3.org/2000/01/rdf-schema#label> ${toTerm({text, language})}`,
    ),
    // Leaving out the predicates that the query does not name keeps a large store small.
    ...item.statements
      .flatMap(toPredicates)
      .filter(text => query.includes(text.slice(0, text.indexOf(' ')))),
  ];
  return `wd:${item.id} ${predicates.join('; ')}.\n`;
}

/** Runs each query on Oxigraph, over the items in Wikidata's RDF format. */
export function createSparqlHandler(items: Map<string, StandInItem>): RequestHandler {
  let cache: {key: string; store: Store} | undefined;

  function getStore(query: string): Store {
    const lastChangeMs = [...items.values()].reduce(
      (latest, item) => Math.max(latest, Number(item.modifiedAt)),
      0,
    );
    const key = `${lastChangeMs} ${query.match(/\w+:P\d+/g)}`;
    if (cache?.key !== key) {
      cache = {key, store: new Store()};
      cache.store.load(PREFIXES + [...items.values()].map(item => toTurtle(item, query)).join(''), {
        format: 'text/turtle',
      });
    }
    return cache.store;
  }

  return ({searchParams}, headers) => {
    const query = searchParams.get('query') ?? '';
    return (
      checkUserAgent(headers) ?? {
        body: getStore(query).query(query, {results_format: headers.accept}),
      }
    );
  };
}
