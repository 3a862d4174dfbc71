import { NOT_UPLOADED } from '@team-gantt/core/api/attachments';
import { DOWNLOAD_TYPE, isPlainImage } from '@team-gantt/core/formats/image-type';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { itemParams } from '../http/schemas';
import { logAs } from '../log';
import { repeat } from '../repeat';
import type { Services } from '../services';
import { noSuchFile, requireReadable } from './access';
import { openStorage } from './open-storage';
import { receive } from './receive';
import { sweep, type Filing } from './sweep';

const PATH = '/attachments/:projectId/:id';

const SILENCE_MS = 120_000;
const FIRST_SWEEP_MS = 60_000;
const SWEEP_MS = 3600_000;

function uploadRoute(app: Api, filing: Filing): void {
  // The body is the file, whatever type it claims, and is left unread for the handler to stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  const summary = "Upload a file's bytes as the request's body";
  app.put(
    PATH,
    { schema: { summary, params: itemParams, response: { 200: z.object({ bytes: z.int() }) } } },
    async (request, reply) => {
      const { raw, headers, user } = request;
      // A phone that has lost its network never closes the connection.
      reply.raw.setTimeout(SILENCE_MS, () => raw.destroy());
      try {
        return await receive(filing, {
          key: request.params,
          userId: user.id,
          declaredBytes: Number(headers['content-length'] ?? 0),
          content: raw.iterator({ destroyOnReturn: false }),
        });
      } catch (error) {
        throw raw.errored ? new HttpError(400, 'bad_request', 'The upload broke off.') : error;
      } finally {
        // A sender that is still writing reads no refusal until it has finished.
        raw.resume();
      }
    },
  );
}

function downloadRoute(app: Api, { db, storage }: Filing): void {
  app.get(PATH, { schema: { summary: "A file's bytes", params: itemParams } }, async ({ params: key, user }, reply) => {
    const { name, bytes, served_as: type } = await requireReadable(db, key, user.id);
    if (bytes === null) throw new HttpError(404, NOT_UPLOADED, 'The sender has not uploaded this file yet.');
    const disposition = contentDisposition(name ?? key.id, { type: isPlainImage(type) ? 'inline' : 'attachment' });
    const content = await storage.read(key);
    if (!content) throw noSuchFile();
    return reply
      .headers({
        'content-type': type ?? DOWNLOAD_TYPE,
        'content-length': bytes,
        'content-disposition': disposition,
        'content-security-policy': "sandbox; default-src 'none'",
        'x-content-type-options': 'nosniff',
      })
      .send(content);
  });
}

export async function attachmentRoutes(app: Api, services: Services): Promise<void> {
  const filing = { ...services, storage: openStorage(services.settings) };
  await app.register(async (scope: Api) => uploadRoute(scope, filing));
  downloadRoute(app, filing);
  const sweepOnce = () => sweep(filing).catch(logAs('The sweep of attachments failed.'));
  app.addHook('onClose', repeat(SWEEP_MS, sweepOnce, FIRST_SWEEP_MS));
}
