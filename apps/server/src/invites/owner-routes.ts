import { emailAddress } from '@team-gantt/core/api/account';
import { z } from 'zod';
import { requireFeature } from '../billing/require-feature';
import type { Api } from '../http/api';
import { perNetwork } from '../http/rate-limit';
import { anyCaseId, projectParams } from '../http/schemas';
import type { Services } from '../services';
import { inviteByEmail } from './by-email';
import { createLink, revokeLink, unusedLinks } from './links';
import { removeMember } from './memberships';
import { requireOwner } from './owner';

const link = z.object({ id: z.uuid(), createdAt: z.iso.datetime(), expiresAt: z.iso.datetime() });

/** How an owner brings people into a project and takes them out. */
export function ownerInviteRoutes(app: Api, services: Services): void {
  const { db, settings, now } = services;

  app.post(
    '/projects/:projectId/invites',
    {
      config: { rateLimit: perNetwork(600) },
      schema: {
        summary: 'Invite an e-mail address, or with {} make a link',
        params: projectParams,
        // Strict, so that a misspelt `email` does not make a link.
        body: z.strictObject({ email: z.optional(emailAddress) }),
        response: {
          200: z.union([link.extend({ url: z.string() }), z.object({ id: z.uuid().describe("The membership's id") })]),
        },
      },
    },
    async ({ user, params: { projectId }, body: { email }, protocol, host, headers }) => {
      await requireOwner(db, projectId, user.id);
      await requireFeature(services, user.id, 'invites');
      // Without PUBLIC_URL, only a local Host gets this far.
      const origin = settings.publicUrl ?? `${protocol}://${host}`;
      if (email === undefined) return createLink(services, projectId, origin);
      const language = headers['accept-language'];
      return { id: await inviteByEmail(services, { projectId, sender: user, email, origin, language }) };
    },
  );

  app.get(
    '/projects/:projectId/invites',
    {
      schema: {
        summary: "The project's unused links",
        params: projectParams,
        response: { 200: z.object({ links: z.array(link) }) },
      },
    },
    async ({ user, params: { projectId } }) => {
      await requireOwner(db, projectId, user.id);
      return { links: await unusedLinks(db, projectId, now()) };
    },
  );

  app.delete(
    '/projects/:projectId/invites/:linkId',
    { schema: { summary: 'Revoke a link', params: projectParams.extend({ linkId: anyCaseId }) } },
    async ({ user, params: { projectId, linkId } }, reply) => {
      await requireOwner(db, projectId, user.id);
      await revokeLink(services, projectId, linkId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/projects/:projectId/members/:memberId',
    {
      schema: {
        summary: 'Remove a member or withdraw an invite',
        params: projectParams.extend({ memberId: anyCaseId }),
      },
    },
    async ({ user, params: { projectId, memberId } }, reply) => {
      await requireOwner(db, projectId, user.id);
      await removeMember(services, projectId, memberId);
      return reply.code(204).send();
    },
  );
}
