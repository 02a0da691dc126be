export type SavedSearchesTables = Record<never, never>;
