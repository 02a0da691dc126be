import type {Api} from '@foyer/server/http/app';
import {millisecondsInHour} from 'date-fns/constants';
import {z} from 'zod';
import {type PurchaseOutcome, purchaseOutcomeSchema, type StoreState} from '../app/storeState';
import type {AdjustableClock} from './adjustableClock';
import {renderDevPage} from './devPage';
import type {Mailbox} from './mailbox';

export interface StandIns {
  clock: AdjustableClock;
  mailbox: Mailbox;
}

export function registerDevRoutes(app: Api, {clock, mailbox}: StandIns): void {
  let purchaseOutcome: PurchaseOutcome = 'succeed';
  const getStoreState = (): StoreState => ({now: clock.now().toISOString(), purchaseOutcome});

  app.get('/dev', {schema: {hide: true}}, (_request, reply) =>
    reply.type('text/html').send(renderDevPage(getStoreState(), mailbox.listMail())),
  );

  app.get(
    '/dev/mail',
    {schema: {hide: true, querystring: z.object({to: z.string().optional()})}},
    async request => mailbox.listMail(request.query.to),
  );

  app.post(
    '/dev/clock',
    {schema: {hide: true, querystring: z.object({hours: z.coerce.number().min(0).max(100_000)})}},
    (request, reply) => {
      clock.advanceBy(request.query.hours * millisecondsInHour);
      return reply.redirect('/dev', 303);
    },
  );

  app.get('/dev/store', {schema: {hide: true}}, async () => getStoreState());

  app.post(
    '/dev/store',
    {schema: {hide: true, querystring: z.object({purchaseOutcome: purchaseOutcomeSchema})}},
    (request, reply) => {
      purchaseOutcome = request.query.purchaseOutcome;
      return reply.redirect('/dev', 303);
    },
  );
}
