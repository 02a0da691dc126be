import {z} from 'zod';

export const errorBodySchema = z.looseObject({code: z.string(), message: z.string()});

/** The body of every error reply. `message` is written for the app's users. */
export type ErrorBody = z.infer<typeof errorBodySchema>;
