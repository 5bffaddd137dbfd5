import '@homebridge/dbus-native';

// The library's own types leave out the session's bus.
declare module '@homebridge/dbus-native' {
  export interface SessionBus {
    connection: NodeJS.EventEmitter & { end(): void };
    invoke(message: object, callback: (error: unknown, answer: never) => void): void;
    addMatch(rule: string, callback: () => void): void;
  }
  export function sessionBus(): SessionBus;
}
