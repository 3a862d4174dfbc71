import { secretOf } from '@team-gantt/core/api/invites';

/** Opens a link in the phone app, which may be set to any server and so is told which one. */
export const appLink = (server: string, secret: string): string =>
  `teamgantt://invite?server=${encodeURIComponent(server)}#${secret}`;

/** The route for a URL that opened the phone app. The router would drop the fragment of one in the app's own scheme. */
export function routeOf(url: string): string {
  const secret = secretOf(url);
  const [, origin] = /^(https?:\/\/[^/?#]+)/.exec(url) ?? [];
  const server = origin ? encodeURIComponent(origin) : /[?&]server=([^&#]+)/.exec(url)?.[1];
  return secret ? `/invite${server ? `?server=${server}` : ''}#${secret}` : url;
}
