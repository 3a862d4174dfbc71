import { randomUUID } from 'node:crypto';
import { INVITE_LIMITS } from '@team-gantt/core/api/invites';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { beforeEach, describe, expect, test } from 'vitest';
import { onEachDriver, outcomeOf } from '../testing/each-driver';
import { exchange, freshAddress, must, newOwner, newTeam } from '../testing/teams';

onEachDriver({}, (server) => {
  let owner, team, guest;
  beforeEach(async () => {
    owner = await newOwner(server);
    team = await newTeam(owner);
    guest = await server.signIn(freshAddress('guest'));
  });

  const outcome = (sent) => sent.then(outcomeOf);
  const act = (user, action, body = {}) => outcome(user.request('POST', `${team.path}/${action}`, body));
  const claim = (user, { secret }) => outcome(user.request('POST', '/me/invites', { secret }));
  const inbox = async (user) => (await must(user, 'GET', '/me/invites')).invites;
  const memberAt = async (email) => (await team.pull()).project.members.find((member) => member.email === email);
  const links = async () => (await must(owner, 'GET', `${team.path}/invites`)).links.map(({ id }) => id);

  describe('an invite by e-mail', () => {
    test('waits for an account, shows only the project and the inviter, and is free to accept', async () => {
      const email = freshAddress('later');
      await team.invite(` ${email.toUpperCase()} `);
      const later = await server.signIn(email);
      expect(await inbox(later)).toEqual([
        { projectId: team.id, projectName: 'Kitchen', inviter: { name: 'owner', email: owner.email } },
      ]);
      expect(await must(later, 'POST', '/sync', exchange())).toMatchObject({ pendingInvites: 1, projects: [] });

      expect([await act(later, 'accept'), await act(later, 'accept')]).toEqual(['200', '200']);
      expect(await inbox(later)).toEqual([]);
      expect(await memberAt(email)).toMatchObject({ userId: later.id, name: 'later', status: 'accepted' });
      expect(await act(owner, 'invites', { email })).toBe('409 already_member');
      expect(await act(later, 'decline')).toBe('403 no_invite');
    });

    test('does not tell whether the address has an account', async () => {
      await must(guest, 'PATCH', '/me', { displayName: 'Grace Hopper' });
      for (const email of [guest.email, freshAddress('nobody')]) {
        const id = await team.invite(email);
        expect(await memberAt(email)).toEqual({
          id,
          userId: null,
          name: '',
          email,
          role: 'member',
          status: 'invited',
        });
      }
    });

    test('is mailed once, and names cannot add lines to the mail or the console', async () => {
      await must(owner, 'PUT', team.path, { name: '<b>A</b>\r\nSign-in code for x: 1' });
      const email = freshAddress('new');
      expect(await team.invite(email)).toBe(await team.invite(email));
      const [mail, ...others] = server.mails.filter(({ to }) => to === email);
      expect(others).toEqual([]);
      expect(mail.text).toContain('the project “<b>A</b> Sign-in code for x: 1”');
      expect(mail.text).toMatch(/\nhttp:\/\/localhost(:80)?\/invites\n/);
      expect(mail.consoleLine).not.toContain('Sign-in');
    });

    test('can follow a decline or a leave, and both sides hear of each step', async () => {
      const heard = [];
      const stop = server.services.events.subscribe(({ id }) => heard.push(id));
      const invite = () => act(owner, 'invites', { email: guest.email });
      for (const [step, status] of [
        [invite, 'invited'],
        [() => act(guest, 'decline'), 'declined'],
        [invite, 'invited'],
        [() => act(guest, 'accept'), 'accepted'],
        [() => act(guest, 'leave'), 'left'],
        [invite, 'invited'],
      ]) {
        heard.length = 0;
        expect(await step()).toBe('200');
        expect(heard).toEqual(expect.arrayContaining([team.id, guest.id]));
        expect(await memberAt(guest.email)).toMatchObject({ status });
      }
      stop();
    });

    test('goes when it is withdrawn or its project is deleted', async () => {
      await must(owner, 'DELETE', `${team.path}/members/${await team.invite(guest.email)}`);
      expect([await inbox(guest), await memberAt(guest.email)]).toEqual([[], undefined]);
      expect(await act(guest, 'accept')).toBe('403 no_invite');

      await team.invite(guest.email);
      const link = await team.link();
      await must(owner, 'POST', `${team.path}/sync`, exchange(['deleteProject', { id: team.id }]));
      expect(await inbox(guest)).toEqual([]);
      expect(await must(guest, 'POST', '/sync', exchange())).toMatchObject({ pendingInvites: 0 });
      expect([await act(guest, 'accept'), await claim(guest, link)]).toEqual(['403 no_invite', '404 link_invalid']);
      expect(await act(owner, 'invites')).toBe('404 project_deleted');
    });

    test('needs the Starter Pack and a proper address', async () => {
      for (const body of [{ email: 'a@b.example, c@d.example' }, { email: '' }, { mail: guest.email }])
        expect(await act(owner, 'invites', body)).toBe('400 invalid');
      team = await newTeam(guest);
      expect([await act(guest, 'invites'), await act(guest, 'invites', { email: owner.email })]).toEqual([
        '402 plan',
        '402 plan',
      ]);
    });

    test('is limited per address and per day, across projects and under a race', async () => {
      const teams = await Promise.all(Array.from({ length: INVITE_LIMITS.perAddressPerDay + 2 }, () => newTeam(owner)));
      const { email } = guest;
      const sent = await Promise.all(
        teams.map(({ path }) => outcome(owner.request('POST', `${path}/invites`, { email }))),
      );
      expect(sent.filter((each) => each !== '200')).toEqual(['429 too_many_invites', '429 too_many_invites']);

      const now = server.services.now();
      const addresses = (length) => Array.from({ length }, (_, n) => `n${n}@example.com`);
      const earlier = addresses(INVITE_LIMITS.perSenderPerDay - INVITE_LIMITS.perAddressPerDay - 1);
      await server.db
        .insertInto('sent_invites')
        .values(earlier.map((to) => ({ sender_id: owner.id, email: to, sent_at: now })))
        .execute();
      await team.invite('last@example.com');
      expect(await act(owner, 'invites', { email: 'one-more@example.com' })).toBe('429 too_many_invites');

      server.clock.offset += MS_PER_DAY;
      const open = { project_id: team.id, role: 'member', status: 'invited', updated_at: now };
      await server.db
        .insertInto('memberships')
        .values(addresses(INVITE_LIMITS.openPerProject - 2).map((to) => ({ ...open, id: randomUUID(), email: to })))
        .execute();
      await team.invite('one-more@example.com');
      expect(await act(owner, 'invites', { email })).toBe('429 too_many_open_invites');
    });
  });

  describe('a link', () => {
    test('has its secret in the fragment, is stored hashed, and leads to the inbox', async () => {
      const link = await team.link();
      expect(link.url).toMatch(/^http:\/\/localhost(:80)?\/invite#[\w-]{32}$/);
      expect(JSON.stringify(await server.db.selectFrom('invite_links').selectAll().execute())).not.toContain(
        link.secret,
      );
      expect(await must(owner, 'POST', '/me/invites', link)).toEqual({ projectId: team.id, status: 'accepted' });
      expect(await links()).toEqual([link.id]);

      expect([await claim(guest, link), await claim(guest, link)]).toEqual(['200', '200']);
      expect(await inbox(guest)).toMatchObject([{ projectId: team.id }]);
      expect(await links()).toEqual([]);
    });

    test('works for one of several who open it at once', async () => {
      const link = await team.link();
      const rivals = await Promise.all([1, 2, 3, 4].map(() => server.signIn(freshAddress('rival'))));
      const outcomes = await Promise.all(rivals.map((rival) => claim(rival, link)));
      expect(outcomes.sort()).toEqual(['200', ...Array(3).fill('404 link_invalid')]);
      expect((await team.pull()).project.members).toHaveLength(2);
    });

    test('does not bring back someone who was removed', async () => {
      const link = await team.link();
      await claim(guest, link);
      await act(guest, 'accept');
      await must(owner, 'DELETE', `${team.path}/members/${(await memberAt(guest.email)).id}`);
      expect(await claim(guest, link)).toBe('404 link_invalid');
    });

    test('stops when revoked, and after 14 days', async () => {
      const [revoked, old] = [await team.link(), await team.link()];
      await must(owner, 'DELETE', `${team.path}/invites/${revoked.id}`);
      expect(await claim(guest, revoked)).toBe('404 link_invalid');
      server.clock.offset += 14 * MS_PER_DAY - 60_000;
      expect(await links()).toEqual([old.id]);
      server.clock.offset += 60_000;
      expect([await links(), await claim(guest, old)]).toEqual([[], '404 link_invalid']);
    });
  });

  test.each(['leaves', 'is removed'])('a member who %s is "left", and off every task', async (how) => {
    const memberId = await team.admit(guest);
    const [live, deleted, kept] = [
      await team.addTask('A', guest.id),
      await team.addTask('B', guest.id),
      await team.addTask('C', owner.id),
    ];
    await must(owner, 'POST', `${team.path}/sync`, exchange(['editTasks', { projectId: team.id, remove: [deleted] }]));

    await (how === 'leaves'
      ? must(guest, 'POST', `${team.path}/leave`, {})
      : must(owner, 'DELETE', `${team.path}/members/${memberId}`));
    expect(await memberAt(guest.email)).toMatchObject({ status: 'left', userId: guest.id });
    const rows = await server.db.selectFrom('tasks').selectAll().where('project_id', '=', team.id).execute();
    expect(Object.fromEntries(rows.map((row) => [row.id, row.assignee_id]))).toEqual({
      [live]: null,
      [deleted]: null,
      [kept]: owner.id,
    });
    expect((await team.pull()).tasks.find(({ id }) => id === live)).toMatchObject({ assigneeId: null });
  });

  test('the owner can neither leave nor be removed', async () => {
    const { id } = await memberAt(owner.email);
    expect(await act(owner, 'leave')).toBe('403 owner_cannot_leave');
    expect(await outcome(owner.request('DELETE', `${team.path}/members/${id}`))).toBe('403 owner_cannot_leave');
  });
});
