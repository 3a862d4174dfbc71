// The library ships no types. These are the parts of its `src/index.js` that the app calls.
declare module 'react-native-zeroconf' {
  type Service = import('@team-gantt/core/nearby/peers').Service;

  interface Events {
    update: () => void;
    published: (service: Service) => void;
    error: (error: Error) => void;
  }

  export default class Zeroconf {
    on<Name extends keyof Events>(name: Name, listener: Events[Name]): this;
    off<Name extends keyof Events>(name: Name, listener: Events[Name]): this;
    getServices(): Record<string, Service>;
    scan(type: string, protocol: 'tcp', domain: 'local.'): void;
    stop(): void;
    publishService(
      type: string,
      protocol: 'tcp',
      domain: 'local.',
      name: string,
      port: number,
      txt: Record<string, string>,
    ): void;
    unpublishService(name: string): void;
  }
}
