import type {Command} from 'commander';
import type {ServerContext} from './context';
import type {Database} from './database/connection';
import type {Api} from './http/app';

export interface JobDefinition {
  name: string;
  /** A crontab schedule in UTC. One server runs each occurrence. */
  schedule?: string;
  /** Must be idempotent: a job runs again after a failure or a crash. */
  run(context: ServerContext, payload: unknown): Promise<void>;
}

/** Opens a server context for the duration of an operator command. */
export type RunWithContext = (action: (context: ServerContext) => Promise<void>) => Promise<void>;

/** What a feature directory contributes to the server. */
export interface Feature {
  /** Registers routes under /api/v1. */
  registerRoutes?(api: Api, context: ServerContext): void | Promise<void>;
  registerCommands?(program: Command, runWithContext: RunWithContext): void;
  jobs?: JobDefinition[];
  /** Returns the user's rows by entity name, for the account export. */
  exportUserData?(db: Database, userId: string, now: Date): Promise<Record<string, object[]>>;
  /** Runs in the deletion transaction, before the user's row is deleted and foreign keys cascade. */
  prepareUserDeletion?(transaction: Database, userId: string, now: Date): Promise<void>;
  /** Runs in the transaction that merges two IMDb ids, before the title `fromId` is deleted. */
  moveTitleReferences?(transaction: Database, fromId: string, toId: string): Promise<void>;
}
