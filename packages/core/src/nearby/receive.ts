import { Connection, type Device, type Ending } from './connection';
import { greeting, readGreeting, receiverHandshake, type Secrets } from './handshake';
import type { Offer } from './offer';
import { listen, type Socket } from './tcp';

export type Receiving =
  | { step: 'comparing'; code: string; decline: () => void }
  | { step: 'offered'; code: string; offer: Offer; accept: () => void; decline: () => void }
  | { step: 'ended'; ending: Ending; offer: Offer | null };

export interface ReceiverEvents {
  onPort: (port: number) => void;
  onState: (state: Receiving) => void;
  /** It no longer listens. */
  onFailure: () => void;
}

export const MAX_SOCKETS = 8;
/** Each key that is handed out is one guess at a code. This many without an offer stop the receiver. */
export const MAX_GUESSES = 20;

export interface Receiver {
  /** Takes no more senders. One who is connected may go on. */
  stopListening: () => void;
  /** Also turns that sender down. */
  close: () => void;
}

/** Takes offers on a free port of `host`, from one sender at a time. */
export function receiveOffers(device: Device, host: string, { onPort, onState, onFailure }: ReceiverEvents): Receiver {
  const lines = new Set<Connection>();
  let served: Connection | null = null;
  let guesses = 0;

  function serve(socket: Socket): void {
    let shown = false;
    let offer: Offer | null = null;
    const line = new Connection(socket, device.after, (ending) => {
      lines.delete(line);
      if (served === line) served = null;
      if (shown) onState({ step: 'ended', ending, offer });
    });
    lines.add(line);
    if (lines.size > MAX_SOCKETS) return line.end('busy');

    function show(secrets: Secrets): void {
      const { code } = secrets;
      const decline = () => line.endWith('declined');
      line.secure(secrets, (message) => {
        if ('end' in message) return line.end(message.end === 'expired' ? 'expired' : 'cancelled');
        if (offer) return line.end('malformed');
        offer = message.offer;
        guesses--;
        line.startExpiry();
        onState({ step: 'offered', code, offer, accept: () => line.endWith('accepted'), decline });
      });
      shown = true;
      onState({ step: 'comparing', code, decline });
    }

    line.onFrame = (frame) => {
      const commitment = readGreeting(frame);
      if (typeof commitment === 'string') return line.end(commitment, greeting());
      if (served || guesses > MAX_GUESSES) return line.end('busy', greeting());
      if (++guesses > MAX_GUESSES) {
        line.end('busy', greeting());
        stopListening();
        return onFailure();
      }
      served = line;
      const handshake = receiverHandshake(device.randomBytes, commitment);
      line.onFrame = (senderKey) => show(handshake.finish(senderKey));
      line.write(handshake.hello);
    };
  }

  const closePort = listen(device.net, host, { onPort, onFailure, onSocket: serve });
  function stopListening(): void {
    closePort();
    for (const line of lines) if (line !== served) line.end('cancelled');
  }
  return {
    stopListening,
    close() {
      stopListening();
      served?.endWith('cancelled');
    },
  };
}
