import { act } from '@testing-library/react-native';
import type { ServerFrame } from '@/api/generated';

/** The app's side of a socket, with methods that act as the server. */
export class FakeSocket {
  static readonly OPEN = 1;
  /** Every socket created since the test began, oldest first. */
  static instances: FakeSocket[] = [];

  readyState = 0;
  readonly sentFrames: unknown[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  static getLatest(): FakeSocket {
    const socket = FakeSocket.instances.at(-1);
    if (!socket) {
      throw new Error('The app has not created a socket');
    }
    return socket;
  }

  send(text: string): void {
    this.sentFrames.push(JSON.parse(text));
  }

  close(): void {
    this.readyState = 3;
  }

  accept(): void {
    this.readyState = FakeSocket.OPEN;
    this.onopen?.();
  }

  emitFrame(frame: ServerFrame): void {
    act(() => this.onmessage?.({ data: JSON.stringify(frame) }));
  }

  emitClose(code = 1006): void {
    this.close();
    this.onclose?.({ code });
  }
}

export function installFakeSocket(): void {
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
}
