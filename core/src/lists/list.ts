import {z} from 'zod';
import {titleCardSchema} from '../catalogue/titleCard';
import {createJoinCodeSchema} from '../joinCodes';
import {createTextSchema} from '../text';

export const INVITE_CODE_LENGTH = 10;

export const inviteCodeSchema = createJoinCodeSchema(INVITE_CODE_LENGTH);
export const listNameSchema = createTextSchema(80).min(1, 'Give the list a name.');

const listRoleSchema = z.enum(['owner', 'editor']);
export type ListRole = z.infer<typeof listRoleSchema>;

export const listSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  itemCount: z.number(),
  memberCount: z.number(),
  hasTitle: z.boolean().describe('Whether the list holds the `titleId` of the request.'),
  latestTitle: titleCardSchema.nullable(),
});
export type ListSummary = z.infer<typeof listSummarySchema>;

const listMemberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  role: listRoleSchema,
});
export type ListMember = z.infer<typeof listMemberSchema>;

const listItemSchema = z.object({
  title: titleCardSchema,
  addedByName: z.string().nullable().describe("Null once the adder's account is deleted."),
  addedAt: z.string(),
});
export type ListItem = z.infer<typeof listItemSchema>;

export const sharedListSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: listRoleSchema.describe("The caller's role."),
  inviteCode: z.string().nullable().describe('Null unless the caller is the owner.'),
  members: z.array(listMemberSchema),
  items: z.array(listItemSchema),
});
export type SharedList = z.infer<typeof sharedListSchema>;

export const listInviteSchema = z.object({
  listId: z.string(),
  name: z.string(),
  ownerName: z.string(),
  isMember: z.boolean(),
});
export type ListInvite = z.infer<typeof listInviteSchema>;
