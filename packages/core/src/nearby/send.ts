import { Connection, type Device, type Ending } from './connection';
import { readGreeting, senderHandshake } from './handshake';
import type { Offer } from './offer';
import { connect, type Address, type Socket } from './tcp';

export type Sending =
  | { step: 'connecting' }
  /** Nothing of the offer leaves the device until its user has compared the codes and calls `confirm`. */
  | { step: 'comparing'; code: string; confirm: () => void }
  | { step: 'waiting'; code: string }
  | { step: 'ended'; ending: Ending };

/** Offers something to the device at the address. Returns how to withdraw it. */
export function sendOffer(device: Device, to: Address, offer: Offer, report: (state: Sending) => void): () => void {
  let connection: Connection | undefined;
  let step: Sending['step'];
  function enter(state: Sending): void {
    if (step === 'ended') return;
    step = state.step;
    report(state);
  }
  const end = (ending: Ending) => enter({ step: 'ended', ending });

  function talk(socket: Socket): Connection {
    const line = new Connection(socket, device.after, end);
    const handshake = senderHandshake(device.randomBytes);
    line.onFrame = (frame) => {
      const key = readGreeting(frame);
      if (typeof key === 'string') return line.end(key);
      const secrets = handshake.finish(key);
      const { code } = secrets;
      line.write(handshake.reveal);
      line.secure(secrets, (message) => {
        const inTurn = 'end' in message && (message.end !== 'accepted' || step === 'waiting');
        line.end(inTurn ? message.end : 'malformed');
      });
      const confirm = () => {
        if (step !== 'comparing') return;
        line.sendOffer(offer);
        line.startExpiry();
        enter({ step: 'waiting', code });
      };
      enter({ step: 'comparing', code, confirm });
    };
    line.write(handshake.hello);
    return line;
  }

  enter({ step: 'connecting' });
  void connect(device.net, to).then((socket) => {
    if (!socket) end('unreachable');
    else if (step === 'ended') socket.destroy();
    else connection = talk(socket);
  });
  return () => (connection ? connection.endWith('cancelled') : end('cancelled'));
}
