import type {KeyCommands} from '../../src/services/keyCommands';

export const browserKeyCommands: KeyCommands | undefined = undefined;
