// A throwaway PostgreSQL server on loopback, from the programs that `pg_config` points to.
import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort.js';

const run = promisify(execFile);

const programs = () =>
  spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim() ?? '';

export const hasPostgres = () => existsSync(join(programs(), 'initdb'));

// PostgreSQL refuses to run as root.
const ownerOf = (folder) => {
  if (process.getuid?.() !== 0) return {};
  execFileSync('chown', ['-R', 'postgres:', folder]);
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
};

/** Keeps its data in `folder`, and carries on from what it finds there. */
export const startPostgres = async (folder) => {
  if (!hasPostgres()) throw new Error('This needs PostgreSQL, with pg_config on the PATH.');
  const data = join(folder, 'postgres');
  const options = { cwd: folder, ...ownerOf(folder) };
  const command = (name, ...args) => [join(programs(), name), ['-D', data, ...args], options];
  const port = await freePort();
  const flags = `-p ${port} -k ${folder} -h 127.0.0.1 -c max_connections=200`;
  const start = () => run(...command('pg_ctl', '-w', '-l', `${data}.log`, '-o', flags, 'start'));
  const stopAtExit = () => spawnSync(...command('pg_ctl', '-m', 'immediate', 'stop'));

  if (!existsSync(data))
    await run(
      ...command('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N'),
    );
  await start();
  process.on('exit', stopAtExit);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Ends it as a crash would, and starts it again. */
    crashAndRestart: async () => {
      await run(...command('pg_ctl', '-m', 'immediate', 'stop'));
      await start();
    },
    stop: async () => {
      process.off('exit', stopAtExit);
      await run(...command('pg_ctl', '-m', 'fast', '-t', '300', 'stop'));
    },
  };
};
