import { randomUUID } from 'node:crypto';
import { must } from './teams';
import type { TestServer, TestUser } from './test-server';

export const putFile = (server: TestServer, user: TestUser, url: string, body: Buffer) =>
  server.app.inject({ method: 'PUT', url, body, headers: { authorization: `Bearer ${user.token}` } });

/** Uploads a file, and posts it in a comment. Resolves to its address. */
export async function attach(server: TestServer, user: TestUser, projectId: string, taskId: string, body: Buffer) {
  const id = randomUUID();
  const url = `/attachments/${projectId}/${id}`;
  const reply = await putFile(server, user, url, body);
  if (reply.statusCode !== 200) throw new Error(`The upload failed: ${reply.body}`);
  const attachments = [{ id, name: 'plan.bin', mime: 'application/octet-stream', bytes: body.length }];
  await must(user, 'PUT', `/projects/${projectId}/comments/${randomUUID()}`, { taskId, body: 'See this', attachments });
  return url;
}
