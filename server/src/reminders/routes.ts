import {titleIdSchema, titleParamsSchema} from '@foyer/core/catalogue/ids';
import {deviceScheduleSchema, reminderListSchema} from '@foyer/core/reminders/reminder';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {retryOnConflict} from '../database/conflicts';
import {getBearerToken, requireUser} from '../http/access';
import type {Api} from '../http/app';
import {hashSecret} from '../secrets';
import {cancelReminder, listPendingReminders, setReminder, storeDeviceSchedule} from './reminders';

export function registerReminderRoutes(api: Api, context: ServerContext): void {
  const {db} = context;

  api.get(
    '/reminders',
    {
      config: {access: 'account'},
      schema: {summary: 'List the pending reminders', response: {200: reminderListSchema}},
    },
    async request => ({reminders: await listPendingReminders(db, requireUser(request).id)}),
  );

  api.post(
    '/reminders',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Set a reminder for an unreleased title',
        body: z.object({titleId: titleIdSchema}),
        response: {204: z.undefined()},
      },
    },
    async (request, reply) => {
      const userId = requireUser(request).id;
      await retryOnConflict(() => setReminder(context, userId, request.body.titleId));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/reminders/:id',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Cancel a reminder',
        params: titleParamsSchema,
        response: {204: z.undefined()},
      },
    },
    async (request, reply) => {
      await cancelReminder(db, requireUser(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  api.put(
    '/reminders/device-schedule',
    {
      // A lapsed member's reminders still fire, so their device still reports its schedule.
      config: {access: 'account'},
      schema: {
        summary: 'Report the notifications that this device has scheduled; those are not mailed',
        body: deviceScheduleSchema,
        response: {204: z.undefined()},
      },
    },
    async (request, reply) => {
      const userId = requireUser(request).id;
      const tokenHash = hashSecret(getBearerToken(request) ?? '');
      await storeDeviceSchedule(db, {userId, tokenHash}, request.body);
      return reply.code(204).send();
    },
  );
}
