// Reads and checks a file, and saves nothing.
import { sheetProblem } from '#domain/spreadsheets/problems.js';
import { countOf } from '#domain/words.js';
import { inTurns } from '../../runtime/pacing.js';
import { clientRows } from '../clients/clientQueries.js';
import { IMPORT_KINDS } from './importKinds.js';
import { BATCH_ROWS, reportProgress } from './progress.js';
import { readFile } from './readFile.js';

const PROBLEMS_NAMED = 50;

const countsOf = (rows) => {
  const counts = { new: 0, duplicate: 0, problem: 0, 'left-out': 0 };
  for (const { outcome } of rows) counts[outcome] += 1;
  return counts;
};

/** Gives the `preview`, and with `options.commit` the `batches` to save, as JSON text. */
export const checkFile = async (ctx, kind, bytes, options) => {
  const clients = await clientRows(ctx)
    .clearSelect()
    .select(['nameKey', 'billRate', 'payRate'])
    .where((where) =>
      where.or([where('billRate', 'is not', null), where('payRate', 'is not', null)]),
    )
    .orderBy('nameKey')
    .execute();
  const { rows, places, ...reading } = await readFile(ctx, bytes, { kind, options, clients });

  const check = IMPORT_KINDS[kind].checker(ctx, places);
  const batches = [];
  const checkBatch = async (batch, done) => {
    reportProgress(ctx, 'checking', done, rows.length);
    const entries = await check(batch);
    if (options.commit && entries.length) batches.push(JSON.stringify(entries));
  };
  await inTurns(rows, checkBatch, BATCH_ROWS);
  return { preview: { ...reading, counts: countsOf(rows), rows }, batches };
};

/** Throws unless the whole file is sound, or the dispatcher has chosen to skip what is not. */
export const checkSavable = ({ rows, counts, dateOrder, dateQuestion }, { skipBadRows }) => {
  if (dateQuestion && !dateOrder) {
    const { line, value } = dateQuestion;
    const dateOrder = `"${value}" on line ${line} could have the day or the month first. Set dateOrder to day-first or month-first`;
    throw sheetProblem('date_order_needed', { fields: { dateOrder } });
  }
  if (!counts.problem || skipBadRows) return;
  const bad = rows.filter(({ outcome }) => outcome === 'problem').slice(0, PROBLEMS_NAMED);
  throw sheetProblem('rows_have_problems', {
    message: `${countOf(counts.problem, 'row has', 'rows have')} problems, the first on line ${bad[0].line}. Nothing was saved.`,
    fields: Object.fromEntries(
      bad.map(({ line, problems }) => [
        `line ${line}`,
        problems.map(({ message }) => message).join('. '),
      ]),
    ),
  });
};
