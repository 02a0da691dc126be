import {z} from 'zod';
import {titleIdSchema} from '../catalogue/ids';
import {pickedTitleSchema} from '../discovery/picks';
import {createJoinCodeSchema} from '../joinCodes';

export const ROUND_CODE_LENGTH = 6;
export const ROUND_TOKEN_HEADER = 'x-round-token';

export const roundCodeSchema = createJoinCodeSchema(ROUND_CODE_LENGTH);

export const voteSchema = z.object({titleId: titleIdSchema, yes: z.boolean()});
export type Vote = z.infer<typeof voteSchema>;

const roundStatusSchema = z.enum(['open', 'won', 'exhausted', 'expired']);
export type RoundStatus = z.infer<typeof roundStatusSchema>;

const participantSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable().describe('Null for a guest.'),
  joinOrder: z.number(),
  voteCount: z.number(),
});
export type Participant = z.infer<typeof participantSchema>;

/** A round as one participant sees it. Other participants' votes stay secret. */
export const roundSchema = z.object({
  code: z.string(),
  status: roundStatusSchema,
  expiresAt: z.string(),
  hostId: z.string(),
  participantId: z.string().describe("The caller's id."),
  participants: z.array(participantSchema),
  stack: z.array(z.string()),
  nextTitles: z.array(pickedTitleSchema).describe('The first titles without a vote by the caller.'),
  winner: pickedTitleSchema.nullable(),
});
export type Round = z.infer<typeof roundSchema>;
export type RoundTitle = Round['nextTitles'][number];

export const roundSessionSchema = z.object({
  token: z.string().describe(`Valid for this round only, in the ${ROUND_TOKEN_HEADER} header.`),
  round: roundSchema,
});
export type RoundSession = z.infer<typeof roundSessionSchema>;
