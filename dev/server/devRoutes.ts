import type {Api} from '@foyer/server/http/app';
import {z} from 'zod';
import type {AdjustableClock} from './adjustableClock';
import type {Mailbox} from './mailbox';

export interface StandIns {
  clock: AdjustableClock;
  mailbox: Mailbox;
}

export function registerDevRoutes(app: Api, {mailbox}: StandIns): void {
  app.get(
    '/dev/mail',
    {schema: {hide: true, querystring: z.object({to: z.string().optional()})}},
    async request => mailbox.listMail(request.query.to),
  );
}
