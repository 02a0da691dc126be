import {
  getAddress,
  recipientSchema,
  signInMethodsSchema,
  signInReplySchema,
  signInRequestSchema,
} from '@foyer/core/accounts/signIn';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {getBearerToken} from '../http/access';
import type {Api} from '../http/app';
import {ApiError} from '../http/errors';
import {consumeRateLimit} from '../http/rateLimit';
import {createSession, deleteSession} from './sessions';
import {consumeSignInCode, sendSignInCode} from './signInCodes';
import {consumeSendLimits, IP_LIMIT, resetSendLimits} from './signInLimits';
import {toAccount, upsertUser} from './users';

export function registerAuthRoutes(api: Api, context: ServerContext): void {
  const {db, clock, smsSender} = context;

  api.get(
    '/auth/methods',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Check whether SMS sign-in is available',
        response: {200: signInMethodsSchema},
      },
    },
    async () => ({hasSms: smsSender !== undefined}),
  );

  api.post(
    '/auth/code',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Send a sign-in code to an e-mail address or a phone number',
        body: recipientSchema,
        response: {200: z.object({})},
      },
    },
    async ({body, ip}) => {
      if (body.phoneNumber && !smsSender) {
        throw new ApiError(400, 'sms_unavailable', 'Sign in with your e-mail address instead.');
      }
      await consumeRateLimit(context, IP_LIMIT, ip);
      await consumeSendLimits(context, getAddress(body));
      await sendSignInCode(context, body);
      return {};
    },
  );

  api.post(
    '/auth/session',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        body: signInRequestSchema,
        response: {200: signInReplySchema},
      },
    },
    async ({body, ip}) => {
      await consumeRateLimit(context, IP_LIMIT, ip);
      if (!(await consumeSignInCode(context, getAddress(body), body.code))) {
        throw new ApiError(
          400,
          'invalid_code',
          'That code is wrong or has expired. Check it, or send a new one.',
        );
      }
      await resetSendLimits(db, getAddress(body));
      const now = clock.now();
      const user = await upsertUser(db, body, now);
      return {token: await createSession(db, user.id, now), account: toAccount(user, now)};
    },
  );

  api.delete(
    '/auth/session',
    {
      config: {access: 'account'},
      schema: {summary: 'Sign out: revoke the calling token', response: {200: z.object({})}},
    },
    async request => {
      await deleteSession(db, getBearerToken(request) ?? '');
      return {};
    },
  );
}
