import {z} from 'zod';

function extractCode(text: string): string {
  return text
    .slice(text.lastIndexOf('/') + 1)
    .replace(/[\s-]/g, '')
    .toUpperCase();
}

/** Builds the schema of a round or invite code, typed in any case or pasted as its link. */
export function createJoinCodeSchema(length: number): z.ZodString {
  return z
    .string()
    .overwrite(extractCode)
    .regex(new RegExp(`^[A-Z0-9]{${length}}$`), `The code has ${length} letters and digits.`);
}
