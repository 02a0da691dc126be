import {memoize} from 'es-toolkit';
import {Client} from 'pg';
import type {ServerContext} from '../context';
import {CatalogueIndex} from './catalogueIndex';

const LISTENER_TIMEOUT_MS = 10_000;

/** An index, with the connection that has received every change since the index began to load. */
interface Subscription {
  index: CatalogueIndex;
  listener: Client;
  changedIds: {titles: Set<string>; entities: Set<string>};
}

/** Keeps a CatalogueIndex current from the notifications that triggers send at commit. */
class LiveIndex {
  private subscription?: Subscription;
  private lastUpdate: Promise<unknown> = Promise.resolve();
  private queuedUpdate?: Promise<CatalogueIndex>;
  private isClosed = false;

  constructor(private readonly context: ServerContext) {}

  /** Resolves once the index reflects every transaction that committed before this call. */
  getCurrentIndex(): Promise<CatalogueIndex> {
    if (!this.queuedUpdate) {
      this.queuedUpdate = this.lastUpdate.then(() => {
        this.queuedUpdate = undefined;
        return this.updateIndex();
      });
      this.lastUpdate = this.queuedUpdate.catch((error: unknown) =>
        this.context.logger.warn({err: error}, 'Failed to update the search index'),
      );
    }
    return this.queuedUpdate;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastUpdate;
    await this.subscription?.listener.end();
  }

  private async updateIndex(): Promise<CatalogueIndex> {
    if (this.isClosed) {
      throw new Error('The search index is closed');
    }
    // PostgreSQL delivers pending notifications before it completes a query.
    await this.subscription?.listener.query('').catch(() => {
      void this.subscription?.listener.end();
      this.subscription = undefined;
    });
    this.subscription ??= await this.subscribe();

    const {index, changedIds} = this.subscription;
    await drainIds(changedIds.titles, ids => index.refreshTitles(ids));
    await drainIds(changedIds.entities, ids => index.refreshEntities(ids));
    return index;
  }

  private async subscribe(): Promise<Subscription> {
    const {db, logger, settings} = this.context;
    const index = new CatalogueIndex(db);
    const changedIds = {titles: new Set<string>(), entities: new Set<string>()};
    const listener = new Client({
      connectionString: settings.DATABASE_URL,
      application_name: 'foyer-search',
      connectionTimeoutMillis: LISTENER_TIMEOUT_MS,
      query_timeout: LISTENER_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: LISTENER_TIMEOUT_MS,
    });
    listener.on('error', error => logger.warn({err: error}, 'Search listener connection lost'));
    listener.on('notification', ({channel, payload = ''}) => {
      const ids = channel === 'titles_changed' ? changedIds.titles : changedIds.entities;
      payload.split(' ').forEach(id => ids.add(id));
      void this.getCurrentIndex();
    });
    try {
      await listener.connect();
      await listener.query('listen titles_changed; listen entities_changed');
      await index.loadCatalogue();
    } catch (error) {
      await listener.end();
      throw error;
    }
    return {index, listener, changedIds};
  }
}

/** Empties `pendingIds` into `refresh`, and puts the ids back if it fails. */
async function drainIds(
  pendingIds: Set<string>,
  refresh: (ids: string[]) => Promise<void>,
): Promise<void> {
  const ids = [...pendingIds];
  pendingIds.clear();
  try {
    await refresh(ids);
  } catch (error) {
    ids.forEach(id => pendingIds.add(id));
    throw error;
  }
}

export const getLiveIndex = memoize((context: ServerContext) => new LiveIndex(context));
