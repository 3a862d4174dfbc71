import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { LIMITS } from '../model/limits';
import { day, nextId } from '../testing/projects';
import { BEAT_MS, HANDSHAKE_MS, SILENCE_MS } from './connection';
import { framed, FrameReader, MAX_FRAME_BYTES } from './frames';
import { greeting, readGreeting, receiverHandshake, senderHandshake } from './handshake';
import { OFFER_LIFE_MS } from './offer';
import { peerOf, receiverRecord } from './peers';
import { MAX_GUESSES, MAX_SOCKETS, receiveOffers } from './receive';
import { sendOffer } from './send';

const HOST = '127.0.0.1';
const TASK = { title: 'Roof 屋根', description: 'Slate', startDate: day('2027-06-03'), endDate: day('2027-06-05') };
const OFFER = { id: nextId(), senderName: 'Olive', task: { ...TASK, progress: 40 } };

const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

const soon = (check) => vi.waitFor(check, { interval: 2, timeout: 20_000 });

/** A real endpoint whose time passes only when told. */
function endpoint() {
  const timers = new Set<{ at: number; run: () => void }>();
  const states = [];
  let now = 0;
  function after(ms, run) {
    const timer = { at: now + ms, run };
    timers.add(timer);
    return () => void timers.delete(timer);
  }
  return {
    device: { net, randomBytes, after },
    states,
    timers,
    report: (state) => void states.push(state),
    pass(ms) {
      now += ms;
      const due = [...timers].filter(({ at }) => at <= now).sort((a, b) => a.at - b.at);
      for (const timer of due) if (timers.delete(timer)) timer.run();
    },
    heardJustNow: () => [...timers].some(({ at }) => at === now + SILENCE_MS),
    reach: (step) => soon(() => (expect(states.at(-1)?.step).toBe(step), states.at(-1))),
  };
}

/** Discovery is faked: the record that would be published is read back directly. */
async function openNearby() {
  const side = endpoint();
  const onFailure = vi.fn();
  let receiver;
  const port = await new Promise<number>((onPort) => {
    receiver = receiveOffers(side.device, HOST, { onPort, onFailure, onState: side.report });
  });
  stops.push(receiver.close);
  const peer = peerOf({ name: 'id', port, addresses: [HOST], txt: receiverRecord('Gus') });
  return { ...side, ...receiver, peer, onFailure };
}

function startSending(peer, offer = OFFER) {
  const side = endpoint();
  const cancel = sendOffer(side.device, peer, offer, side.report);
  stops.push(cancel);
  return { ...side, cancel };
}

async function offered(offer = OFFER, via = async (peer) => peer) {
  const receiver = await openNearby();
  const sender = startSending(await via(receiver.peer), offer);
  (await sender.reach('comparing')).confirm();
  return { sender, receiver, shown: await receiver.reach('offered') };
}

function track(socket) {
  stops.push(() => socket.destroy());
  return socket.on('error', () => {}).setNoDelay();
}

async function serve(onSocket) {
  const server = net.createServer((socket) => onSocket(track(socket))).listen(0, HOST);
  stops.push(() => server.close());
  await once(server, 'listening');
  return { host: HOST, port: server.address().port };
}

/** Stands between the two, and lets `pass` decide what of the sender's bytes goes on. */
const relay = (pass) => (peer) =>
  serve((near) => {
    const far = track(net.connect(peer));
    near.on('data', (chunk) => pass(chunk, far));
    far.pipe(near);
  });

/** A bare socket that speaks in frames. */
function bare(socket) {
  const reader = new FrameReader();
  const frames = [];
  socket.on('data', (chunk) => frames.push(...reader.read(chunk)));
  return {
    socket,
    write: (frame) => socket.write(framed(frame)),
    next: () => soon(() => (expect(frames).not.toEqual([]), frames.shift())),
    closed: () => soon(() => expect(socket.destroyed).toBe(true)),
  };
}

const dial = (peer) => bare(track(net.connect(peer)));

async function pairWith(peer) {
  const line = dial(peer);
  const handshake = senderHandshake(randomBytes);
  line.write(handshake.hello);
  const secrets = handshake.finish(readGreeting(await line.next()));
  line.write(handshake.reveal);
  return { ...line, say: (text) => line.write(secrets.seal(Buffer.from(text))) };
}

const endingOf = async (side) => (await side.reach('ended')).ending;

describe('between two endpoints', () => {
  test.each([
    ['accept', 'accepted'],
    ['decline', 'declined'],
  ])('both show one code, and the sender hears the %s', async (answer, ending) => {
    const { sender, receiver, shown } = await offered();
    expect(shown.offer).toEqual(OFFER);
    expect(shown.code).toMatch(/^\d{6}$/);
    expect(sender.states.at(-1)).toEqual({ step: 'waiting', code: shown.code });
    shown[answer]();
    expect([await endingOf(sender), await endingOf(receiver)]).toEqual([ending, ending]);
    await soon(() => expect(sender.timers.size + receiver.timers.size).toBe(0));
  });

  test('an unknown sender, an invite and the longest task all arrive', async () => {
    const invite = { projectName: 'Hall', url: 'https://plan.example.com/invite#0123456789abcdef' };
    const [title, description] = [LIMITS.taskTitle, LIMITS.description].map((length) => '\u0001'.repeat(length));
    for (const offer of [
      { ...OFFER, senderName: null },
      { id: nextId(), senderName: 'Olive', invite },
      { ...OFFER, task: { ...OFFER.task, title, description } },
    ])
      expect((await offered(offer)).shown.offer).toEqual(offer);
  });

  test.each(['sender', 'receiver'])('the offer expires after five minutes by the clock of the %s', async (first) => {
    const both = await offered();
    const { sender, receiver, shown } = both;
    for (let passed = BEAT_MS; passed < OFFER_LIFE_MS; passed += BEAT_MS) {
      for (const side of [sender, receiver]) side.pass(BEAT_MS);
      await soon(() => expect(sender.heardJustNow() && receiver.heardJustNow()).toBe(true));
    }
    expect(receiver.states.at(-1).step).toBe('offered');
    both[first].pass(BEAT_MS);
    expect([await endingOf(sender), await endingOf(receiver)]).toEqual(['expired', 'expired']);
    shown.accept();
    expect(receiver.states.at(-1).ending).toBe('expired');
  });

  test('either side can walk away, and the other is told', async () => {
    const first = await offered();
    first.sender.cancel();
    expect(await endingOf(first.receiver)).toBe('cancelled');
    const second = await offered();
    second.receiver.close();
    expect(await endingOf(second.sender)).toBe('cancelled');
    expect(await endingOf(startSending(second.receiver.peer))).toBe('unreachable');
  });

  test('a second sender is told to wait, and is served afterwards', async () => {
    const { receiver, shown } = await offered();
    expect(await endingOf(startSending(receiver.peer))).toBe('busy');
    shown.decline();
    await startSending(receiver.peer).reach('comparing');
  });

  test('a connected sender may go on when the receiver stops listening', async () => {
    const { sender, receiver, shown } = await offered();
    receiver.stopListening();
    shown.accept();
    expect(await endingOf(sender)).toBe('accepted');
  });

  test('frames that arrive a byte at a time are put together, and nothing readable is on the wire', async () => {
    const seen = [];
    let queue = Promise.resolve();
    const trickle = relay((chunk, far) => {
      seen.push(chunk);
      for (const byte of chunk) queue = queue.then(() => new Promise((done) => far.write(Uint8Array.of(byte), done)));
    });
    expect((await offered(OFFER, trickle)).shown.offer).toEqual(OFFER);
    expect(Buffer.concat(seen).toString('latin1')).not.toMatch(/Roof|Slate|Olive/);
  });

  test('a peer that vanishes, with or without closing, is lost', async () => {
    let wire;
    const tap = relay((chunk, far) => (wire = far).write(chunk));
    const silent = await offered(OFFER, tap);
    wire.unpipe();
    silent.sender.pass(SILENCE_MS);
    expect(await endingOf(silent.sender)).toBe('lost');

    const reset = await offered(OFFER, tap);
    wire.resetAndDestroy();
    expect(await reset.receiver.reach('ended')).toEqual({ step: 'ended', ending: 'lost', offer: OFFER });
  });
});

describe('with someone in between', () => {
  test('the codes differ, and the offer has not left the sender', async () => {
    const receiver = await openNearby();
    let near;
    const sender = startSending(await serve((socket) => (near = bare(socket))));
    await soon(() => expect(near).toBeDefined());
    near.write(receiverHandshake(randomBytes, readGreeting(await near.next())).hello);
    await pairWith(receiver.peer);
    const [sent, received] = [await sender.reach('comparing'), await receiver.reach('comparing')];
    expect(sent.code).not.toBe(received.code);
    sender.cancel();
    await soon(() => expect(near.socket.bytesRead).toBeGreaterThan(77));
    expect(near.socket.bytesRead).toBeLessThan(130);
  });

  test('a key other than the promised one is refused before any code is shown', async () => {
    const receiver = await openNearby();
    const line = dial(receiver.peer);
    line.write(senderHandshake(randomBytes).hello);
    await line.next();
    line.write(senderHandshake(randomBytes).reveal);
    await line.closed();
    expect(receiver.states).toEqual([]);
  });

  test('a changed byte ends the connection', async () => {
    const flip = relay((chunk, far) =>
      far.write(chunk.length > 100 ? chunk.fill(~chunk.at(-1), chunk.length - 1) : chunk),
    );
    const receiver = await openNearby();
    (await startSending(await flip(receiver.peer)).reach('comparing')).confirm();
    expect(await receiver.reach('ended')).toMatchObject({ ending: 'malformed', offer: null });
  });

  test('fishing for a code stops the receiver', async () => {
    const receiver = await openNearby();
    for (let guess = 0; guess <= MAX_GUESSES; guess++) {
      expect(receiver.onFailure).not.toHaveBeenCalled();
      const line = dial(receiver.peer);
      line.write(greeting(randomBytes(32)));
      await line.next();
      line.socket.end(framed(randomBytes(32)));
      await line.closed();
    }
    expect(receiver.onFailure).toHaveBeenCalledOnce();
  });
});

describe('bad input', () => {
  const header = (length) => Buffer.from(length.toString(16).padStart(8, '0'), 'hex');

  test.each([
    ['an oversized frame', header(MAX_FRAME_BYTES + 1)],
    ['an empty frame', header(0)],
    ['HTTP', Buffer.from('GET / HTTP/1.1\r\n\r\n')],
    ['no greeting', framed(Buffer.from('hello'))],
    ['a short key', framed(greeting(new Uint8Array(31)))],
  ])('%s is dropped at once by both sides, and the receiver goes on', async (_, bytes) => {
    const receiver = await openNearby();
    const line = dial(receiver.peer);
    line.socket.write(bytes);
    await line.closed();
    expect(receiver.states).toEqual([]);
    await startSending(receiver.peer).reach('comparing');
    expect(await endingOf(startSending(await serve((socket) => socket.write(bytes))))).toBe('malformed');
  });

  test.each([
    '{"offer":',
    '{"end":"exploded"}',
    JSON.stringify({ offer: { ...OFFER, task: { ...OFFER.task, startDate: '2027-02-31', endDate: '2027-03-05' } } }),
    JSON.stringify({ offer: { ...OFFER, task: undefined, invite: { projectName: 'A', url: 'javascript:1' } } }),
  ])('the sealed message %s is malformed', async (text) => {
    const receiver = await openNearby();
    (await pairWith(receiver.peer)).say(text);
    expect(await receiver.reach('ended')).toMatchObject({ ending: 'malformed', offer: null });
  });

  test('a key of low order is refused', async () => {
    const peer = await serve((socket) => socket.write(framed(greeting(new Uint8Array(32)))));
    expect(await endingOf(startSending(peer))).toBe('malformed');
  });

  test('another version is named as such', async () => {
    const newer = greeting(new Uint8Array(64)).fill(2, 4, 5);
    expect(await endingOf(startSending(await serve((socket) => socket.write(framed(newer)))))).toBe('other_version');
    const line = dial((await openNearby()).peer);
    line.write(newer);
    expect(await line.next()).toEqual(greeting());
  });

  test('idle sockets are capped and timed out', async () => {
    const receiver = await openNearby();
    const idle = Array.from({ length: MAX_SOCKETS }, () => dial(receiver.peer));
    await soon(() => expect(receiver.timers.size).toBe(MAX_SOCKETS));
    await dial(receiver.peer).closed();
    receiver.pass(HANDSHAKE_MS);
    await Promise.all(idle.map((line) => line.closed()));
    await startSending(receiver.peer).reach('comparing');
  });
});
