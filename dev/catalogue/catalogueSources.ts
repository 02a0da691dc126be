import {hash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import type {Day} from '@foyer/core/dates';
import type {EntityReading, EpisodeReading, TitleUpdate} from '@foyer/server/catalogue/reading';
import {groupBy} from 'es-toolkit';
import {ART_DIRECTORY, createLocalId, type TitleRecord, toTitleUpdate} from './directoryReadings';
import {buildSampleCatalogue} from './sample/sampleCatalogue';

const TITLES_FILE = 'titles.jsonl.gz';
const EARLIER_TITLES_FILE = 'before-1980.jsonl.gz';
const EPISODES_FILE = 'episodes.jsonl.gz';
const PORTRAIT_DIRECTORY = `${ART_DIRECTORY}/people`;

export interface CatalogueContents {
  entities: EntityReading[];
  /** Updates are built batch by batch, while PostgreSQL stores the previous batch. */
  titles: {titleId: string; buildUpdate(): TitleUpdate}[];
}

interface CatalogueSource {
  /** Changes whenever the contents do. */
  fingerprint: string;
  read(): CatalogueContents;
}

export function openSample(today: Day): CatalogueSource {
  const sample = buildSampleCatalogue(today);
  const titles = sample.titles.map(update => ({
    titleId: update.titleId,
    buildUpdate: () => update,
  }));
  return {
    fingerprint: hash('sha1', JSON.stringify(sample)),
    read: () => ({entities: sample.entities, titles}),
  };
}

/** Reads a gzipped JSON Lines file. A missing file has no records. */
function readRecords<Item>(path: string): Item[] {
  const lines = existsSync(path) ? gunzipSync(readFileSync(path)).toString().split('\n') : [];
  return lines.filter(line => line.trim()).map(line => JSON.parse(line));
}

function readPortraits(directory: string): EntityReading[] {
  const indexPath = join(directory, PORTRAIT_DIRECTORY, 'index.json');
  const fileNames: Record<string, string> = existsSync(indexPath)
    ? JSON.parse(readFileSync(indexPath, 'utf8'))
    : {};
  return Object.entries(fileNames).map(([name, fileName]) => ({
    id: createLocalId('person', name),
    kind: 'person',
    name,
    image: {source: 'local', path: `${PORTRAIT_DIRECTORY}/${fileName}`},
  }));
}

function readTitles(directory: string): CatalogueContents['titles'] {
  const artPath = join(directory, ART_DIRECTORY);
  const artFileNames = new Set(existsSync(artPath) ? readdirSync(artPath) : []);
  const episodesByTitleId = groupBy(
    readRecords<EpisodeReading & {titleId: string}>(join(directory, EPISODES_FILE)),
    episode => episode.titleId,
  );
  return [TITLES_FILE, EARLIER_TITLES_FILE]
    .flatMap(fileName => readRecords<TitleRecord>(join(directory, fileName)))
    .map(record => ({
      titleId: record.id,
      buildUpdate: () => toTitleUpdate(record, episodesByTitleId[record.id], artFileNames),
    }));
}

/** Opens a catalogue directory. Only its titles file is required. */
export function openDirectory(directory: string): CatalogueSource {
  if (!existsSync(join(directory, TITLES_FILE))) {
    throw new Error(`The catalogue directory ${directory} has no ${TITLES_FILE}.`);
  }
  const fileVersions = [TITLES_FILE, EARLIER_TITLES_FILE, EPISODES_FILE, ART_DIRECTORY].map(
    name => {
      const stats = statSync(join(directory, name), {throwIfNoEntry: false});
      return [stats?.size, stats?.mtimeMs];
    },
  );
  return {
    fingerprint: JSON.stringify(fileVersions),
    read: () => ({entities: readPortraits(directory), titles: readTitles(directory)}),
  };
}
