import { inviteUrl } from '@team-gantt/core/api/invites';
import { expect, test } from 'vitest';
import { appLink, routeOf } from './app-links';

const SECRET = 'Zm9v-YmFy_MDEyMzQ1Njc4OWFiY2RlZg';
const SERVER = 'https://plan.example.com:8443';

test('a link keeps its secret and its server, by either scheme', () => {
  const route = `/invite?server=https%3A%2F%2Fplan.example.com%3A8443#${SECRET}`;
  expect(routeOf(appLink(SERVER, SECRET))).toBe(route);
  expect(routeOf(inviteUrl(SERVER, SECRET))).toBe(route);
  expect(routeOf(`teamgantt://invite#${SECRET}`)).toBe(`/invite#${SECRET}`);
});

test('other addresses pass unchanged', () => {
  for (const url of ['teamgantt://', 'teamgantt://my-page', '/invites']) expect(routeOf(url)).toBe(url);
});

test('an offer keeps its fragment, by either scheme and through a tracker', () => {
  for (const start of ['teamgantt://nearby', `${SERVER}/nearby`, `${SERVER}/nearby/?utm_source=chat`])
    expect(routeOf(`${start}#eyJ-_9`)).toBe('/nearby#eyJ-_9');
});
