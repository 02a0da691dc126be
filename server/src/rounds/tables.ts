import type {TitleFilters} from '@foyer/core/catalogue/filters';
import type {Generated} from 'kysely';

export interface RoundsTable {
  code: string;
  filters: TitleFilters;
  stack: string[];
  /** The titles of earlier stacks, which a new stack does not repeat. */
  previousTitleIds: Generated<string[]>;
  winnerId: string | null;
  expiresAt: Date;
}

export interface RoundsTables {
  rounds: RoundsTable;
  roundParticipants: {
    id: Generated<string>;
    roundCode: string;
    joinOrder: number;
    /** Null for a guest. */
    userId: string | null;
    tokenHash: string;
  };
  roundVotes: {participantId: string; titleId: string; yes: boolean};
}
