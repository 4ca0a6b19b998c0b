// npm runs `prepare` for `npm pack` and for an install from a git URL, which both need the web app.
// It also runs it for a plain install in a clone, which should not wait for that.
import { execSync } from 'node:child_process';

const { INIT_CWD, npm_command: command } = process.env;
const isPlainInstall =
  !['pack', 'publish'].includes(command) && INIT_CWD?.startsWith(process.cwd());

// `npm pack` prints the archive's name, and scripts read it, so the build talks on standard error.
if (!isPlainInstall) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
