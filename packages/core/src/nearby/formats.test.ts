import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LAST_DAY } from '../model/day';
import { day } from '../testing/projects';
import { MAX_ENVELOPE_BYTES, offerFile, offerLink, openOfferFile, openOfferFragment } from './envelope';
import { framed, FrameReader } from './frames';
import { peerOf, receiverRecord } from './peers';

const RUNS = { seed: 6, numRuns: 100 };
const ID = '01900000-0000-7000-8000-000000000001';

const words = fc.string({ unit: 'grapheme', maxLength: 20 }).map((text) => `a${text}z`);
const tasks = fc
  .tuple(words, words, fc.nat(LAST_DAY - 99), fc.nat(99), fc.nat(100))
  .map(([title, description, startDate, days, progress]) => ({
    title,
    description,
    startDate,
    endDate: startDate + days,
    progress,
  }));

const FORMAT_1 = {
  format: 'team-gantt-offer',
  version: 1,
  expiresAt: '2027-06-02T10:05:00.000Z',
  offer: {
    id: ID,
    senderName: null,
    task: { title: 'Roof', description: '', progress: 0, startDate: '2027-06-03', endDate: '2027-06-05' },
  },
};

const opened = (changes) => openOfferFile(JSON.stringify({ ...FORMAT_1, ...changes }));

test('a file and a link give back what was put in', () => {
  const roundTrip = (task, senderName) => {
    const envelope = { offer: { id: ID, senderName, task }, expiresAt: 1_800_000_000_000 };
    expect(openOfferFile(Buffer.from(offerFile(envelope)).toString())).toEqual(envelope);
    const [start, fragment] = offerLink(envelope, null).split('#');
    expect([start, openOfferFragment(fragment)]).toEqual(['teamgantt://nearby', envelope]);
  };
  fc.assert(fc.property(tasks, fc.option(words), roundTrip), RUNS);
});

test('format 1 opens, and fields that an offer may not set are dropped', () => {
  const { offer } = FORMAT_1;
  expect(opened({ offer: { ...offer, task: { ...offer.task, assigneeId: ID, parentId: ID } } })).toEqual({
    expiresAt: Date.UTC(2027, 5, 2, 10, 5),
    offer: { ...offer, task: { ...offer.task, startDate: day('2027-06-03'), endDate: day('2027-06-05') } },
  });
});

test('an expiry may name its zone', () => {
  expect(opened({ expiresAt: '2027-06-02T15:35:00+05:30' }).expiresAt).toBe(Date.UTC(2027, 5, 2, 10, 5));
});

test('what cannot be opened says why', () => {
  const withTask = (fields) => opened({ offer: { ...FORMAT_1.offer, task: { ...FORMAT_1.offer.task, ...fields } } });
  const withInvite = (url) => opened({ offer: { id: ID, senderName: null, invite: { projectName: 'A', url } } });
  const problems = {
    not_an_offer: [openOfferFile('title,start'), openOfferFile('null'), opened({ format: 'other' })],
    newer_version: [opened({ version: 2, offer: null })],
    too_large: [openOfferFragment('A'.repeat(MAX_ENVELOPE_BYTES + 1))],
    damaged: [
      openOfferFile(JSON.stringify(FORMAT_1).slice(0, -9)),
      openOfferFragment(Buffer.from(JSON.stringify(FORMAT_1)).toString('base64url').slice(0, -9)),
      opened({ expiresAt: '06/02/2027' }),
      ...[{ title: ' ' }, { title: 'a\0' }, { endDate: '2027-06-02' }, { endDate: '2200-01-01' }].map(withTask),
      withInvite('https://plan.example.com@other.example/invite#0123456789abcdef'),
    ],
  };
  for (const [problem, results] of Object.entries(problems)) expect(results).toEqual(results.map(() => ({ problem })));
});

test('frames come out whole wherever the stream is cut', () => {
  const reassembles = (bodies, size) => {
    const stream = Buffer.concat(bodies.map(framed));
    const reader = new FrameReader();
    const frames = [];
    for (let at = 0; at < stream.length; at += size) frames.push(...reader.read(stream.subarray(at, at + size)));
    expect(frames).toEqual(bodies);
  };
  fc.assert(fc.property(fc.array(fc.uint8Array({ minLength: 1 })), fc.integer({ min: 1, max: 40 }), reassembles), RUNS);
});

test('a device’s name fits a TXT record as ASCII, and its best address is used', () => {
  const found = (name, addresses = ['192.0.2.7']) =>
    peerOf({ name: 'id', port: 9, addresses, txt: receiverRecord(name) });
  expect(receiverRecord('設'.repeat(80)).name).toMatch(/^[!-~]{200,240}$/);
  expect([found('Zoë'), found('設'.repeat(80)), found(null)].map(({ name }) => name)).toEqual([
    'Zoë',
    '設'.repeat(26),
    null,
  ]);
  expect(found('A', ['fe80::1', '2001:db8::1', '192.0.2.7']).host).toBe('192.0.2.7');
  expect(found('A', ['fe80::1%wlan0']).host).toBe('fe80::1%wlan0');
  expect(found('A', ['fe80::1'])).toBeNull();
  expect(peerOf({ name: 'id', port: 9, addresses: ['192.0.2.7'], txt: {} })).toBeNull();
});
