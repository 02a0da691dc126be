export type KeyCommands = object;
