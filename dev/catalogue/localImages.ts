import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {ServerOptions} from '@foyer/server/context';
import {ART_DIRECTORY} from './directoryReadings';
import {readSampleImage} from './sample/sampleImages';

export function createLocalImageReader(
  catalogueDirectory?: string,
): ServerOptions['readLocalImage'] {
  return async path => {
    if (!catalogueDirectory || !path.startsWith(`${ART_DIRECTORY}/`)) {
      return readSampleImage(path);
    }
    const filePath = join(catalogueDirectory, path);
    return existsSync(filePath) ? readFile(filePath) : null;
  };
}
