import { randomUUID } from 'node:crypto';
import { newAddress } from './accounts';
import { plannerOn } from './planner';
import { signIn, signUp } from './signed-in';
import { expect, test as base } from './test';

const today = new Date().toISOString().slice(0, 10);

export const test = base.extend({
  /**
   * `team({ Ada: 'pro', Ben: 'free' })` signs each person in, in a browser of their own, and puts them all in the
   * project House, which has the task Roof. The first is its owner, and has the test's own page. No page is open yet.
   * With `{ browsers: 1 }` the others have only `call`, in whose path `~` is the project.
   */
  team: async ({ page, newBrowser, request }, use) => {
    await use(async (plans, { browsers = Infinity } = {}) => {
      const [projectId, taskId] = [randomUUID(), randomUUID()];
      const people = await Promise.all(
        Object.entries(plans).map(async ([name, tier], index) => {
          const email = newAddress(name);
          const own = index === 0 ? page : index < browsers && (await newBrowser());
          const { user, headers } = await (own ? signIn(own, email, { tier }) : signUp(request, email, tier));
          async function call(method, path, data) {
            const reply = await request.fetch(path.replace('~', `/projects/${projectId}`), { method, headers, data });
            await expect(reply).toBeOK();
            return reply.status() === 204 ? undefined : reply.json();
          }
          return { ...(own && plannerOn(own)), page: own, id: user.id, email, headers, call };
        }),
      );
      const [owner, ...members] = people;
      await owner.call('PUT', '~', { name: 'House' });
      for (const member of members) {
        await owner.call('POST', '~/invites', { email: member.email });
        await member.call('POST', '~/accept', {});
      }
      await owner.call('PUT', '~/tasks', { tasks: [{ id: taskId, title: 'Roof', startDate: today, endDate: today }] });
      return { people, projectId, taskId };
    });
  },

  /** Someone on a phone, whatever the test's own size. */
  guest: async ({ newBrowser }, use) =>
    use(await newBrowser({ viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true })),
});

/** Puts a project on the server, with tasks that are due today. */
export async function addProject(page, { headers }, name, titles) {
  const path = `/projects/${randomUUID()}`;
  const tasks = titles.map((title) => ({ id: randomUUID(), title, startDate: today, endDate: today }));
  await expect(await page.request.put(path, { headers, data: { name } })).toBeOK();
  await expect(await page.request.put(`${path}/tasks`, { headers, data: { tasks } })).toBeOK();
}
