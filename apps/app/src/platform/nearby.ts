import type { Device } from '@team-gantt/core/nearby/connection';
import { receiverRecord } from '@team-gantt/core/nearby/peers';
import { receiveOffers } from '@team-gantt/core/nearby/receive';
import { sendOffer } from '@team-gantt/core/nearby/send';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import net from 'react-native-tcp-socket';
import { find, publish } from './nearby-discovery';
import type { LocalNetwork } from './nearby.types';

const device: Device = {
  net,
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const localNetwork: LocalNetwork | null = {
  deviceName: Constants.deviceName ?? null,
  find,
  send: (peer, offer, report) => sendOffer(device, peer, offer, report),

  receive(name, onState, onStatus) {
    const id = randomUUID();
    let withdraw = () => {};
    const receiver = receiveOffers(device, '0.0.0.0', {
      onState,
      onPort: (port) => (withdraw = publish(id, port, receiverRecord(name), onStatus)),
      onFailure() {
        withdraw();
        onStatus('failed');
      },
    });
    const afterWithdrawing = (stop: () => void) => () => {
      withdraw();
      stop();
    };
    return { id, stopListening: afterWithdrawing(receiver.stopListening), close: afterWithdrawing(receiver.close) };
  },
};
