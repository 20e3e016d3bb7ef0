import type { ClientFrame, ServerFrame } from '@/api/generated';
import { zServerFrame } from '@/api/generated/zod.gen';
import { getApiUrl } from '@/api/http';
import { getFreshSession, refreshTokens } from '@/api/tokens';
import type { Session } from '@/state/sessionStore';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const ACK_DELAY_MS = 250;
/** The server sends a frame at least every 25 seconds. */
export const IDLE_TIMEOUT_MS = 35_000;

export interface RealtimeListener {
  onFrame: (frame: ServerFrame) => void;
  /** Events were missed and cannot be replayed, so cached data must be fetched again. */
  onResync: () => void;
  /** The server is reachable again and is about to replay the missed events. */
  onResume: () => void;
}

/** Exponential backoff with jitter, so that phones do not reconnect together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps one authenticated socket open and resumes from the last event that it handled. */
export class RealtimeClient {
  private socket: WebSocket | null = null;
  /** Incremented by each disconnect, to cancel a connection that is still waiting for its token. */
  private attemptId = 0;
  private lastSequence: number | null = null;
  private lastActivityAt = 0;
  private failureCount = 0;
  /** The session whose access token the server refused last. */
  private refusedSession: Session | null = null;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private ackTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly listener: RealtimeListener) {}

  /** Connects now, unless the socket has been active recently. */
  ensureConnected(): void {
    if (this.socket === null || Date.now() - this.lastActivityAt > IDLE_TIMEOUT_MS) {
      void this.connect();
    }
  }

  disconnect(): void {
    this.attemptId += 1;
    clearTimeout(this.reconnectTimer);
    clearTimeout(this.ackTimer);
    this.ackTimer = undefined;
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  /** Drops the frame when the socket is not open. */
  send(frame: ClientFrame): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(frame));
    }
  }

  private async connect(): Promise<void> {
    this.disconnect();
    const { attemptId } = this;
    const session = await this.getUsableSession().catch(() => null);
    if (attemptId !== this.attemptId) {
      return;
    }
    if (session) {
      this.openSocket(session);
    } else {
      this.scheduleRetry();
    }
  }

  private async getUsableSession(): Promise<Session> {
    if (this.refusedSession) {
      await refreshTokens(this.refusedSession);
      this.refusedSession = null;
    }
    return getFreshSession();
  }

  private openSocket(session: Session): void {
    const socket = new WebSocket(getApiUrl('/ws').replace(/^http/, 'ws'));
    this.socket = socket;
    this.recordActivity();
    socket.onopen = () =>
      this.send({
        type: 'auth',
        token: session.tokens.accessToken,
        lastSequence: this.lastSequence,
      });
    socket.onmessage = event => this.handleMessage(String(event.data));
    socket.onclose = event => {
      if (event.code === CLOSE_CODE_UNAUTHORIZED) {
        this.refusedSession = session;
      }
      this.scheduleRetry();
    };
  }

  private scheduleRetry(): void {
    this.disconnect();
    this.reconnectAfter(getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
  }

  private reconnectAfter(delayMs: number): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => void this.connect(), delayMs);
  }

  /** A mobile connection can die without a close event; silence is the only sign. */
  private recordActivity(): void {
    this.lastActivityAt = Date.now();
    this.reconnectAfter(IDLE_TIMEOUT_MS);
  }

  private handleMessage(text: string): void {
    this.recordActivity();
    const json = JSON.parse(text) as { sequence?: number };
    const { data: frame } = zServerFrame.safeParse(json);

    if (frame?.type === 'ready') {
      this.failureCount = 0;
      this.lastSequence = frame.sequence;
      if (frame.resync) {
        this.listener.onResync();
      } else {
        this.listener.onResume();
      }
      return;
    }
    if (json.sequence !== undefined) {
      this.lastSequence = json.sequence;
      this.scheduleAck();
    }
    // A newer server may send frames that this version does not know.
    if (frame) {
      this.listener.onFrame(frame);
    }
  }

  private scheduleAck(): void {
    this.ackTimer ??= setTimeout(() => {
      this.ackTimer = undefined;
      this.send({ type: 'ack', sequence: this.lastSequence ?? 0 });
    }, ACK_DELAY_MS);
  }
}
