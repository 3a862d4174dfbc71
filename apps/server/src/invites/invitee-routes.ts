import { z } from 'zod';
import type { User } from '../auth/sessions';
import type { Api } from '../http/api';
import { perNetwork } from '../http/rate-limit';
import { projectParams } from '../http/schemas';
import type { Services } from '../services';
import { answerInvite, pendingInvites } from './inbox';
import { claimLink } from './links';
import { leaveProject } from './memberships';

const pendingInvite = z.object({
  projectId: z.guid(),
  projectName: z.string(),
  inviter: z.object({ name: z.string(), email: z.string() }),
});

/** How someone finds their invites, answers them and leaves again. */
export function inviteeRoutes(app: Api, services: Services): void {
  app.get(
    '/me/invites',
    { schema: { summary: 'The Invite Inbox', response: { 200: z.object({ invites: z.array(pendingInvite) }) } } },
    async ({ user }) => ({ invites: await pendingInvites(services.db, user.email) }),
  );

  app.post(
    '/me/invites',
    {
      config: { rateLimit: perNetwork(600) },
      schema: {
        summary: "Put a link's invite in the inbox",
        body: z.object({ secret: z.string().max(100).describe("What follows the link's #") }),
        response: { 200: z.object({ projectId: z.guid(), status: z.enum(['invited', 'accepted']) }) },
      },
    },
    ({ user, body }) => claimLink(services, body.secret, user),
  );

  function action(name: string, summary: string, act: (projectId: string, user: User) => Promise<void>) {
    app.post(
      `/projects/:projectId/${name}`,
      { schema: { summary, params: projectParams, response: { 200: z.object({}) } } },
      ({ user, params }) => act(params.projectId, user).then(() => ({})),
    );
  }
  action('accept', 'Accept an invite', (projectId, user) => answerInvite(services, projectId, user, 'accepted'));
  action('decline', 'Decline an invite', (projectId, user) => answerInvite(services, projectId, user, 'declined'));
  action('leave', 'Leave a project', (projectId, user) => leaveProject(services, projectId, user.id));
}
