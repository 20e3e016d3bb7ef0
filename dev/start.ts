/** Starts the server with its fake providers, Metro and the browser preview. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import concurrently from 'concurrently';
import { APP_DIRECTORY, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { getPorts } from './ports';

const MIN_NODE_VERSION = '20.20.0';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';
const SERVER_ENVIRONMENT = { PYTHONPATH: SERVER_DIRECTORY, PYTHONUNBUFFERED: '1' };

const ports = getPorts();

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

/** Returns the first unmet prerequisite with its remedy. */
async function findProblem(): Promise<string | undefined> {
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    return `Node ${process.versions.node} is too old. Install Node ${MIN_NODE_VERSION} or later.`;
  }
  if (!existsSync(PYTHON_PATH)) {
    return `The server's packages are missing. Run: ${INSTALL_COMMAND}`;
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      return `Port ${port} (${name}) is in use. Stop its process, or run: DEV_PORT_OFFSET=10 npm run dev`;
    }
  }
  const serverCheck = spawnSync(PYTHON_PATH, ['-m', 'dev.server.prerequisites'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    encoding: 'utf8',
  });
  return serverCheck.status === 0
    ? undefined
    : (serverCheck.error?.message ?? serverCheck.stderr.trim());
}

async function startAll(): Promise<void> {
  const problem = await findProblem();
  if (problem) {
    console.error(problem);
    process.exit(1);
  }
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'server/.venv/bin/python -m dev.server',
        env: SERVER_ENVIRONMENT,
      },
      {
        name: 'metro',
        command: `react-native start --port ${ports.metro} --no-interactive`,
        cwd: APP_DIRECTORY,
      },
      { name: 'preview', command: 'vite --config dev/preview/vite.config.ts' },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
}

void startAll();
