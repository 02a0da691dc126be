export const filmography = {} as const;
