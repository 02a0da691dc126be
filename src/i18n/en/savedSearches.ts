export const savedSearches = {} as const;
