import {posix} from 'node:path';
import {createTextSchema} from '@foyer/core/text';
import AdmZip from 'adm-zip';
import {difference} from 'es-toolkit';
import {createTooLargeError, createUnreadableError, createUnsupportedError} from './errors';

export const MEGABYTE = 1024 * 1024;
export const MAX_UNPACKED_MEGABYTES = 50;
const MAX_ENTRY_COUNT = 5000;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** The members of an export that are read, by lowercase path from the export's root. */
const IMPORTED_PATHS = [
  'diary.csv',
  'reviews.csv',
  'ratings.csv',
  'watched.csv',
  'watchlist.csv',
  'likes/films.csv',
  'history.csv',
  'trackstates.csv',
  'episodewatches.csv',
];

export const fileNameSchema = createTextSchema(255).min(1).catch('import.csv');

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

/** Names each CSV entry by its path from the export's root, which may be a nested directory. */
function listCsvMembers(entries: AdmZip.IZipEntry[]): {name: string; entry: AdmZip.IZipEntry}[] {
  const csvEntries = entries.filter(
    ({entryName}) => /\.csv$/i.test(entryName) && !entryName.startsWith('__MACOSX/'),
  );
  const [root = '/'] = csvEntries
    .map(entry => posix.dirname(`/${entry.entryName}`))
    .sort((first, second) => first.length - second.length);
  return csvEntries.map(entry => ({
    name: fileNameSchema.parse(posix.relative(root, `/${entry.entryName}`)),
    entry,
  }));
}

export function unpackArchive({bytes}: ImportFile): {files: ImportFile[]; unreadPaths: string[]} {
  const zip = readZip(() => new AdmZip(bytes));
  if (zip.getEntryCount() > MAX_ENTRY_COUNT) {
    throw createTooLargeError(`${MAX_ENTRY_COUNT.toLocaleString('en')} files`);
  }
  const entries = readZip(() => zip.getEntries());
  const csvMembers = listCsvMembers(entries);
  const knownMembers = IMPORTED_PATHS.flatMap(path =>
    csvMembers.filter(({name}) => name.toLowerCase() === path),
  );
  const members = csvMembers.length === 1 ? csvMembers : knownMembers;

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
    unreadPaths: difference(csvMembers, members).map(member => member.name),
  };
}
