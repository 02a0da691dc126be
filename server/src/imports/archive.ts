import {posix} from 'node:path';
import AdmZip from 'adm-zip';
import {createTooLargeError, createUnreadableError, createUnsupportedError} from './errors';

export const MEGABYTE = 1024 * 1024;
export const MAX_UNPACKED_MEGABYTES = 50;
const MAX_ENTRY_COUNT = 5000;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** The members of a Letterboxd or Foyer export that are read, by path from the export's root. */
const IMPORTED_PATHS = [
  'diary.csv',
  'reviews.csv',
  'ratings.csv',
  'watched.csv',
  'watchlist.csv',
  'likes/films.csv',
  'trackStates.csv',
  'episodeWatches.csv',
];

export interface ImportFile {
  name: string;
  bytes: Buffer;
}

export function isArchive({bytes}: ImportFile): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

function readZip<Result>(read: () => Result): Result {
  try {
    return read();
  } catch {
    throw createUnreadableError('This ZIP is damaged or has a password. Download it again.');
  }
}

/** Returns the CSV entries by path from the export's root, which may be a nested directory. */
function indexCsvEntries(entries: AdmZip.IZipEntry[]): Map<string, AdmZip.IZipEntry> {
  const csvEntries = entries.filter(
    ({entryName}) => /\.csv$/i.test(entryName) && !entryName.startsWith('__MACOSX/'),
  );
  const [root = '/'] = csvEntries
    .map(entry => posix.dirname(`/${entry.entryName}`))
    .sort((first, second) => first.length - second.length);
  return new Map(csvEntries.map(entry => [posix.relative(root, `/${entry.entryName}`), entry]));
}

export function unpackArchive({bytes}: ImportFile): {files: ImportFile[]; ignoredFiles: string[]} {
  const zip = readZip(() => new AdmZip(bytes));
  if (zip.getEntryCount() > MAX_ENTRY_COUNT) {
    throw createTooLargeError(`${MAX_ENTRY_COUNT.toLocaleString('en')} files`);
  }
  const entries = readZip(() => zip.getEntries());
  const entriesByPath = indexCsvEntries(entries);
  const paths = [...entriesByPath.keys()];
  const members = (paths.length === 1 ? paths : IMPORTED_PATHS).flatMap(name => {
    const entry = entriesByPath.get(name);
    return entry ? [{name, entry}] : [];
  });

  if (members.length === 0) {
    if (entries.some(entry => entry.entryName === 'xl/workbook.xml')) {
      throw createUnreadableError(
        'This is an Excel workbook. Save it as “CSV UTF-8” and import that.',
      );
    }
    const hasJson = entries.some(entry => entry.entryName.endsWith('.json'));
    throw createUnsupportedError(
      hasJson ? 'JSON files' : 'ZIP files from Netflix, TV Time and other services',
    );
  }
  const unpackedSize = members.reduce((size, {entry}) => size + entry.header.size, 0);
  if (unpackedSize > MAX_UNPACKED_MEGABYTES * MEGABYTE) {
    throw createTooLargeError(`${MAX_UNPACKED_MEGABYTES} MB once unpacked`);
  }
  return {
    files: members.map(({name, entry}) => ({name, bytes: readZip(() => entry.getData())})),
    ignoredFiles: paths.filter(path => path.startsWith('lists/')),
  };
}
