const DEFAULT_PORTS = {
  api: 8000,
  providers: 8025,
  fakeSmtp: 8026,
  inboundSmtp: 2525,
  voice: 9092,
  metro: 8081,
  preview: 5173,
};

export type Ports = typeof DEFAULT_PORTS;

/** DEV_PORT_OFFSET shifts every development port, so that several checkouts can run at once. */
export function getPortOffset(): number {
  return Number(process.env.DEV_PORT_OFFSET ?? 0);
}

export function getPorts(offset: number = getPortOffset()): Ports {
  return {
    api: DEFAULT_PORTS.api + offset,
    providers: DEFAULT_PORTS.providers + offset,
    fakeSmtp: DEFAULT_PORTS.fakeSmtp + offset,
    inboundSmtp: DEFAULT_PORTS.inboundSmtp + offset,
    voice: DEFAULT_PORTS.voice + offset,
    metro: DEFAULT_PORTS.metro + offset,
    preview: DEFAULT_PORTS.preview + offset,
  };
}
