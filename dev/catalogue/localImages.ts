import type {ServerOptions} from '@foyer/server/context';

export function createLocalImageReader(
  _catalogueDirectory?: string,
): ServerOptions['readLocalImage'] {
  return undefined;
}
