import { secretOf } from '@team-gantt/core/api/invites';

/** Opens an invite in the phone app, which may be set to any server and so is told which one. */
export const appLink = (server: string, secret: string): string =>
  `teamgantt://invite?server=${encodeURIComponent(server)}#${secret}`;

export const originOf = (url: string): string | undefined => /^https?:\/\/[^/?#]+/.exec(url)?.[0];

export const isOnThisDevice = (origin: string): boolean =>
  /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/.test(origin);

/** The fragment of an offer's link of any origin or scheme, also among other words. */
export const offerFragmentOf = (text: string): string | undefined =>
  /\/nearby\/?(?:\?[^#\s]*)?#([\w-]+)/.exec(text)?.[1];

/** The route for a URL that opened the phone app. The router would drop the fragment of one in the app's own scheme. */
export function routeOf(url: string): string {
  const offer = offerFragmentOf(url);
  if (offer) return `/nearby#${offer}`;
  const secret = secretOf(url);
  const origin = originOf(url);
  const server = origin ? encodeURIComponent(origin) : /[?&]server=([^&#]+)/.exec(url)?.[1];
  return secret ? `/invite${server ? `?server=${server}` : ''}#${secret}` : url;
}
