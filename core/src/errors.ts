import {z} from 'zod';

/** The body of every error reply. `message` is written for the app's users. */
export const errorBodySchema = z.looseObject({code: z.string(), message: z.string()});
