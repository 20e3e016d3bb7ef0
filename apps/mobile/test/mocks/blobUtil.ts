/** An in-memory react-native-blob-util, which ships no Jest mock. Paths map to file contents. */
export const storedFiles = new Map<string, string>();

interface PendingRequest {
  body?: unknown;
  reportProgress: (transferredBytes: number, totalBytes: number) => void;
  respond: (status: number, body: string) => void;
}

export const requests: PendingRequest[] = [];

function listPathsUnder(path: string): string[] {
  return [...storedFiles.keys()].filter(key => key === path || key.startsWith(`${path}/`));
}

function copy(source: string, destination: string): Promise<void> {
  storedFiles.set(destination, storedFiles.get(source) ?? '');
  return Promise.resolve();
}

function startRequest(body: unknown, outputPath?: string) {
  const request: PendingRequest = { body, reportProgress: jest.fn(), respond: jest.fn() };
  const cancel = jest.fn();
  const response = new Promise((resolve, reject) => {
    cancel.mockImplementation(() => reject(new Error('canceled')));
    request.respond = (status, text) => {
      if (outputPath) storedFiles.set(outputPath, text);
      resolve({ info: () => ({ status }), text: () => text });
    };
  });
  function observeProgress(_options: object, listener: PendingRequest['reportProgress']) {
    request.reportProgress = listener;
    return response;
  }
  requests.push(request);
  return Object.assign(response, {
    cancel,
    progress: observeProgress,
    uploadProgress: observeProgress,
  });
}

export default {
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache', LegacyDownloadDir: '/Download' },
    exists: (path: string) => Promise.resolve(listPathsUnder(path).length > 0),
    stat: (path: string) => Promise.resolve({ size: storedFiles.get(path)?.length }),
    mkdir: jest.fn(),
    scanFile: jest.fn(),
    cp: copy,
    async mv(source: string, destination: string) {
      await copy(source, destination);
      storedFiles.delete(source);
    },
    unlink(path: string) {
      listPathsUnder(path).forEach(key => storedFiles.delete(key));
      return Promise.resolve();
    },
  },
  wrap: (path: string) => `wrapped:${path}`,
  fetch: (_method: string, _url: string, _headers: object, body: unknown) => startRequest(body),
  config: ({ path }: { path: string }) => ({ fetch: () => startRequest(undefined, path) }),
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
  MediaCollection: { copyToMediaStore: jest.fn() },
};
