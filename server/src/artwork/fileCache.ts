import {randomUUID} from 'node:crypto';
import {mkdirSync, readdirSync, rmSync, statSync} from 'node:fs';
import {readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {sortBy} from 'es-toolkit';
import {LRUCache} from 'lru-cache';

/** Only files with this suffix are counted or deleted, whatever else the directory holds. */
const FILE_SUFFIX = '.artwork';

interface FileCache {
  readFile(name: string): Promise<Buffer | undefined>;
  writeFile(name: string, bytes: Buffer): Promise<void>;
  markUsed(name: string): void;
}

/** Opens `directory` as a cache that deletes its least recently used files past `maxBytes`. */
export function openFileCache(directory: string, maxBytes: number): FileCache {
  const getPath = (name: string): string => join(directory, name + FILE_SUFFIX);
  const sizesByPath = new LRUCache<string, number>({
    maxSize: maxBytes,
    sizeCalculation: size => Math.max(size, 1),
    noDisposeOnSet: true,
    dispose: (_size, path) => rmSync(path, {force: true}),
  });

  mkdirSync(directory, {recursive: true});
  const existingFiles = readdirSync(directory)
    .filter(fileName => fileName.endsWith(FILE_SUFFIX))
    .flatMap(fileName => {
      const path = join(directory, fileName);
      const stats = statSync(path, {throwIfNoEntry: false});
      return stats ? {path, size: stats.size, accessTime: stats.atimeMs} : [];
    });
  for (const {path, size} of sortBy(existingFiles, ['accessTime'])) {
    sizesByPath.set(path, size);
  }

  return {
    async readFile(name) {
      try {
        const bytes = await readFile(getPath(name));
        sizesByPath.set(getPath(name), bytes.length);
        return bytes;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },
    async writeFile(name, bytes) {
      if (bytes.length > maxBytes) {
        return;
      }
      // The rename is atomic, so a reader never sees a partial file.
      const temporaryPath = getPath(randomUUID());
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, getPath(name));
      sizesByPath.set(getPath(name), bytes.length);
    },
    markUsed(name) {
      sizesByPath.get(getPath(name));
    },
  };
}
