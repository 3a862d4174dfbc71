import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { logError } from '../log';
import { outageOf } from './outages';
import { routeOf } from './request-log';

export const BODY_LIMIT_MB = 5;

/** Thrown anywhere in a request, it becomes the reply `{ code, message }`, with `details` beside them. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export class RateLimited extends HttpError {
  constructor(message: string) {
    super(429, 'rate_limited', message);
  }
}

/** Postgres's codes for a NUL in text and in JSON. Schemas refuse those first; this is for any that one misses. */
const UNSTORABLE_TEXT = ['22021', '22P05'];

function explain(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const where = `${error.validationContext}${issue.instancePath.replace(/\/$/, '').replaceAll('/', '.')}`;
    return new HttpError(400, 'invalid', `${where}: ${issue.message}`);
  }
  if (UNSTORABLE_TEXT.includes(error.code)) return new HttpError(400, 'invalid', 'Text cannot contain a NUL.');
  const status = error.statusCode ?? 500;
  if (status === 413) return new HttpError(413, 'too_large', `A request's body may be ${BODY_LIMIT_MB} MB at most.`);
  if (status === 415) return new HttpError(415, 'bad_request', 'Send JSON, with "Content-Type: application/json".');
  if (status < 500) return new HttpError(status, 'bad_request', error.message);
  logError('A request failed.', error, { method: request.method, route: routeOf(request) });
  const outage = outageOf(error);
  if (outage) return new HttpError(...outage);
  return new HttpError(500, 'internal', 'The server failed. Its log has the cause.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = explain(error, request);
  void reply.code(status).send({ ...details, code, message });
}
