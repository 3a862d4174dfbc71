import { randomUUID } from 'node:crypto';
import { newAddress } from './accounts';
import { plannerOn } from './planner';
import { signIn } from './signed-in';
import { expect, test as base } from './test';

/**
 * `team({ Ada: 'pro', Ben: 'free' })` signs each person in, in a browser of their own, and puts them all in the
 * project House, which has the task Roof. The first is its owner, and has the test's own page. No page is open yet.
 */
export const test = base.extend({
  team: async ({ page, browser, request, contextOptions, baseURL, viewport, hasTouch, isMobile }, use) => {
    const contexts = [];
    const faults = [];
    async function newPage() {
      const context = await browser.newContext({
        ...contextOptions,
        baseURL,
        viewport,
        hasTouch,
        isMobile,
        serviceWorkers: 'block',
      });
      contexts.push(context.on('weberror', (event) => faults.push(event.error().stack)));
      return context.newPage();
    }

    await use(async (plans) => {
      const [projectId, taskId] = [randomUUID(), randomUUID()];
      const people = await Promise.all(
        Object.entries(plans).map(async ([name, tier], index) => {
          const [own, email] = [index === 0 ? page : await newPage(), newAddress(name)];
          const { user, headers } = await signIn(own, email, { tier });
          async function call(method, path, data) {
            const reply = await request.fetch(path.replace('~', `/projects/${projectId}`), { method, headers, data });
            await expect(reply).toBeOK();
            return reply.json();
          }
          return { ...plannerOn(own), page: own, id: user.id, email, headers, call };
        }),
      );
      const [owner, ...members] = people;
      await owner.call('PUT', '~', { name: 'House' });
      for (const member of members) {
        await owner.call('POST', '~/invites', { email: member.email });
        await member.call('POST', '~/accept', {});
      }
      const today = new Date().toISOString().slice(0, 10);
      await owner.call('PUT', '~/tasks', { tasks: [{ id: taskId, title: 'Roof', startDate: today, endDate: today }] });
      return { people, projectId, taskId };
    });
    for (const context of contexts) await context.close();
    expect(faults, 'errors in the other pages').toEqual([]);
  },
});
