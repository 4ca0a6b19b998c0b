import { countOf } from '#domain/words.js';
import { runNightly } from '../modules/credentials/nightlyService.js';
import { openRuntime } from '../runtime/openRuntime.js';

const sweep = async (settings) => {
  const runtime = await openRuntime(settings);
  try {
    const { agencies, expired, reminded, failed } = await runNightly(runtime, { always: true });
    console.log(
      `Checked ${countOf(agencies, 'agency', 'agencies')}: ${countOf(expired, 'credential')} expired, ${countOf(reminded, 'reminder')} sent.`,
    );
    if (failed) {
      console.error(`The job failed for ${countOf(failed, 'agency', 'agencies')}. See the log.`);
      process.exitCode = 1;
    }
  } finally {
    await runtime.db.destroy();
  }
};

export const addCommand = (program, settings) =>
  program
    .command('nightly')
    .description('expire credentials and send reminders now; safe beside a running server')
    .action(() => sweep(settings()));
