import type { IncomingHttpHeaders } from 'node:http';
import type { onRequestHookHandler } from 'fastify';
import { isLoopback } from '../loopback';

const FORWARDING_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

const isLocalUrl = (url: string) => URL.canParse(url) && isLoopback(new URL(url).hostname);

function isLocal(headers: IncomingHttpHeaders): boolean {
  if (Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))) return false;
  return isLocalUrl(`http://${headers.host ?? ''}`) && (headers.origin === undefined || isLocalUrl(headers.origin));
}

/** Listening on loopback is not enough: a proxy, a tunnel or a web page in the user's browser can still get in. */
export const refuseOutsiders: onRequestHookHandler = (request, reply, done) => {
  if (isLocal(request.headers)) return done();
  void reply.code(403).send({
    code: 'not_local',
    message: 'This server answers only its own machine. To open it to others, set PUBLIC_URL to its public address.',
  });
};
