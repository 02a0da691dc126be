export type ListsTables = Record<never, never>;
