import { attachmentRoutes } from '../attachments/routes';
import { chatRoutes } from '../chat/routes';
import { notificationRoutes } from '../notifications/routes';
import { accountRoutes } from '../auth/account-routes';
import { codeRoutes } from '../auth/code-routes';
import { dropExpiredHourly } from '../auth/expiry';
import { passkeyRoutes } from '../auth/passkeys/routes';
import { wellKnownRoutes } from '../auth/passkeys/well-known';
import { sessionRoutes } from '../auth/session-routes';
import { billingRoutes } from '../billing/routes';
import { inviteeRoutes } from '../invites/invitee-routes';
import { ownerInviteRoutes } from '../invites/owner-routes';
import type { Services } from '../services';
import { planRoutes } from '../sync/routes';
import type { Api } from './api';
import { statusRoutes } from './status-routes';

/** Each adds its routes to the API. They need a session unless they say `config: { public: true }`. */
export const ROUTES: ((app: Api, services: Services) => void | Promise<void>)[] = [
  statusRoutes,
  codeRoutes,
  passkeyRoutes,
  wellKnownRoutes,
  sessionRoutes,
  accountRoutes,
  dropExpiredHourly,
  billingRoutes,
  planRoutes,
  ownerInviteRoutes,
  inviteeRoutes,
  chatRoutes,
  attachmentRoutes,
  notificationRoutes,
];
