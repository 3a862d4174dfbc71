import { destination, NOTICE_KINDS } from '@team-gantt/core/api/notifications';
import { z } from 'zod';
import type { Api } from '../http/api';
import { anyCaseId } from '../http/schemas';
import { logAs } from '../log';
import { repeat } from '../repeat';
import type { Services } from '../services';
import { registerDevice } from './devices';
import { dropStaleNotices, FRESH_MS, takeNotices } from './take';

const kind = z.enum(NOTICE_KINDS);

const noticeSettings = z.object({
  language: z.string().regex(/^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i, 'Give a language tag, such as en or zh-Hant'),
  kinds: z.array(kind).max(NOTICE_KINDS.length),
  pushToken: z
    .string()
    .regex(/^Expo(nent)?PushToken\[[\w+/=-]{1,200}\]$/, 'Give an Expo push token')
    .nullish()
    .describe('Left out, it stays as it is'),
});

const notice = z.object({ id: z.uuid(), kind, title: z.string(), body: z.string(), destination });

export async function notificationRoutes(app: Api, services: Services): Promise<void> {
  const canPush = services.settings.push === 'expo';

  app.put(
    '/me/notifications',
    {
      schema: {
        summary: "Say what this session's device is to be told of, and how",
        body: noticeSettings,
        response: { 200: z.object({ push: z.boolean().describe('Whether this server sends pushes') }) },
      },
    },
    ({ user, body }) => registerDevice(services, user, body).then(() => ({ push: canPush })),
  );

  app.post(
    '/me/notifications/take',
    {
      schema: {
        summary: "Take this session's waiting notices, each once",
        body: z.object({
          inView: z.array(anyCaseId).max(20).default([]).describe('Conversations and tasks whose posts need no notice'),
        }),
        response: { 200: z.object({ notices: z.array(notice) }) },
      },
    },
    async ({ user, body }) => ({ notices: await takeNotices(services, user, body.inView) }),
  );

  const drop = () => dropStaleNotices(services).catch(logAs('Old notifications could not be dropped.'));
  app.addHook('onClose', repeat(FRESH_MS, drop));
  // The SDK is not even loaded on a server that does not push.
  if (canPush) app.addHook('onClose', (await import('./push/sender')).startSender(services));
}
