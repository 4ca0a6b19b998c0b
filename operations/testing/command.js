// Runs the product's command as an operator does, in a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { FIXED_CODE } from '../../backend/src/demo/apiClient.js';

const BIN = fileURLToPath(new URL('../../backend/bin/interpreter-scheduling.js', import.meta.url));

/** Set LONG=1 for the full counts of rounds and jobs, and the install from a git URL. */
export const isLong = Boolean(process.env.LONG);

const children = new Set();

const launch = (args, environment, { bin = BIN, cwd = tmpdir() } = {}) => {
  const child = spawn(bin, args, { cwd, env: { PATH: process.env.PATH, ...environment } });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'])
    child[stream].on('data', (text) => (printed[stream] += text));
  children.add(child);
  const ended = once(child, 'close').then(([status]) => {
    children.delete(child);
    return { status, ...printed };
  });
  return { child, printed, ended };
};

/** Gives `{status, stdout, stderr}`. */
export const runCommand = (...given) => launch(...given).ended;

/** Resolves once it is serving. `stop` and `kill` give what `runCommand` does. */
export const serve = async (environment, options) => {
  const settings = { PORT: '0', SIGN_IN_FIXED_CODE: FIXED_CODE, ...environment };
  const { child, printed, ended } = launch(['serve'], settings, options);
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = printed.stdout.match(/localhost:(\d+)/);
      if (address) resolve(address[1]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  const signal = (name) => () => {
    child.kill(name);
    return ended;
  };
  const url = `http://127.0.0.1:${port}`;
  return { url, port, printed, stop: signal('SIGTERM'), kill: signal('SIGKILL') };
};

/** For `afterEach`, so that a failed test leaves nothing running. */
export const killLeftovers = () =>
  Promise.all([...children].map((child) => child.kill('SIGKILL') && once(child, 'close')));
