// One chunk for both: what two lazy chunks share would be loaded with the first screen.
export { InviteInbox } from './InviteInbox';
export { InviteLinkPage } from './InviteLinkPage';
