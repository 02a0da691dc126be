import {type Logger, pino} from 'pino';
import type {Settings} from './settings';

export function createLogger(settings: Settings): Logger {
  return pino({level: settings.LOG_LEVEL});
}
