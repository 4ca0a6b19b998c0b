import { labelOf, SHEETS } from '#domain/spreadsheets/columns.js';
import { MAX_FILE_MB } from '#domain/spreadsheets/limits.js';
import { importOptions } from '#domain/spreadsheets/schemas.js';
import { ADMINS } from '../../middleware/authenticate.js';
import { letOthersRun } from '../../runtime/pacing.js';
import { csvReply } from '../exports/csvReply.js';
import { streamedReply } from '../exports/streamedReply.js';
import { checkFile, checkSavable } from './previewService.js';
import { BATCH_ROWS } from './progress.js';
import { beginImport, finishImport } from './saveService.js';

const SUMMARIES = {
  assignments: 'Preview a CSV, TSV or XLSX of assignments; with commit=true, save it',
  providers: 'Preview a CSV, TSV or XLSX roster; with commit=true, invite each person',
};

// Writing 20,000 rows as JSON in one go would hold up every other request.
async function* previewJson({ rows, ...rest }) {
  yield `${JSON.stringify(rest).slice(0, -1)},"rows":[`;
  for (let from = 0; from < rows.length; from += BATCH_ROWS) {
    yield (from ? ',' : '') + JSON.stringify(rows.slice(from, from + BATCH_ROWS)).slice(1, -1);
    await letOthersRun();
  }
  yield ']}';
}

const runImport = async (ctx, kind, { file, query, runtime, once }) => {
  const { preview, batches } = await checkFile(ctx, kind, file.buffer, query);
  if (!query.commit)
    return streamedReply((response) => response.type('json'), previewJson(preview));

  const { agency, user, session } = ctx;
  const { counts, rows } = preview;
  const begun = await runtime.write({ agency, user, session }, (writing) =>
    once(writing, async () => {
      checkSavable(preview, query);
      return {
        id: await beginImport(writing, kind, batches, counts.new),
        counts,
        skippedLines: rows.filter(({ outcome }) => outcome === 'problem').map(({ line }) => line),
        ...(kind === 'providers' && { emailed: Boolean(ctx.gateways.mail) }),
      };
    }),
  );
  return { ...begun, added: await finishImport(runtime, begun.id) };
};

const templateOf = (kind) => {
  const { example } = SHEETS[kind];
  const columns = Object.keys(example).map((field) => [labelOf(kind, field), field]);
  return csvReply(`${kind}-template`, Object.fromEntries(columns), [[example]]);
};

export const routes = Object.entries(SUMMARIES).flatMap(([kind, summary]) => [
  {
    method: 'post',
    path: `/imports/${kind}`,
    summary,
    access: ADMINS,
    upload: { maxMb: MAX_FILE_MB },
    query: importOptions(kind),
    transaction: false,
    handle: (ctx, input) => runImport(ctx, kind, input),
  },
  {
    method: 'get',
    path: `/imports/${kind}/template`,
    summary: `A CSV to fill in with ${kind}`,
    access: ADMINS,
    handle: () => templateOf(kind),
  },
]);
