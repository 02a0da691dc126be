import {z} from 'zod';
import {accountSchema, preferencesSchema} from './account';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com.';
const E164_NUMBER = /^\+[1-9]\d{6,14}$/;
/** Punctuation, and the trunk prefix in a number written as +44 (0)20. */
const PHONE_NUMBER_FORMATTING = /\(0\)|[\s().-]/g;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const phoneNumberSchema = z
  .string()
  .overwrite(text => text.replace(PHONE_NUMBER_FORMATTING, ''))
  .regex(E164_NUMBER, 'Enter a number with its country code, such as +1 202 555 0123.');

/** Where a sign-in code is sent. It also identifies the account. */
export const recipientSchema = z
  .object({email: emailSchema.optional(), phoneNumber: phoneNumberSchema.optional()})
  .refine(
    ({email, phoneNumber}) => (email === undefined) !== (phoneNumber === undefined),
    'Give either an e-mail address or a phone number.',
  );
export type Recipient = z.infer<typeof recipientSchema>;

export const codeEntrySchema = z.object({
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code.`),
});

export const signInRequestSchema = recipientSchema.safeExtend({
  ...codeEntrySchema.shape,
  preferences: preferencesSchema
    .optional()
    .describe(
      'The device’s preferences. A new account takes all; any account takes Family mode on.',
    ),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInReplySchema = z.object({token: z.string(), account: accountSchema});
export type SignInReply = z.infer<typeof signInReplySchema>;

export const signInMethodsSchema = z.object({hasSms: z.boolean()});
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

/** Returns the e-mail address or the phone number of a recipient or an account. */
export function getAddress(owner: {email?: string | null; phoneNumber?: string | null}): string {
  return owner.email ?? owner.phoneNumber ?? '';
}
