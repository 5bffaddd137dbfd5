import { WebSocket } from 'ws';

// capnweb reads a constant from this global, which Node has only from version 22.
globalThis.WebSocket ??= WebSocket as unknown as typeof globalThis.WebSocket;
