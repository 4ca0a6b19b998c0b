// Invoices and client bills as printable pages. They never name a consumer.
import { html } from '../documents/html.js';
import { facts, muted, printable, table } from '../documents/printable.js';
import { formatFigure, formatMoney } from '../money/amounts.js';
import { localDate } from '../time/calendar.js';
import { formatDate, formatHours } from '../time/format.js';
import { formatQuantity, isExtra, LINE_LABELS, referencesOf } from './lines.js';

const STAMPS = { draft: 'Draft', rejected: 'Rejected', paid: 'Paid', void: 'Void' };

const partyText = ({ name, address, email, phone }) =>
  [name, address, email, phone].filter(Boolean).join('\n');

export const dayOf = (instant, { timeZone }) => instant && formatDate(localDate(instant, timeZone));

const timeText = ({ kind, job }, { timeZone }) => {
  if (kind === 'cancellation') return `Booked ${formatHours(job, timeZone)}`;
  return kind === 'service' && formatHours({ start: job.checkInAt, end: job.checkOutAt }, timeZone);
};

const linesTable = (record, detailsOf) =>
  table(
    [
      {
        label: 'Date',
        kind: 'unbroken',
        value: (line) =>
          line.job && html`${dayOf(line.job.start, record)}${muted(timeText(line, record))}`,
      },
      {
        label: 'Description',
        value: (line) =>
          html`<bdi>${line.description}</bdi>${muted(detailsOf(line).filter(Boolean).join(' · '))}`,
      },
      { label: 'Quantity', kind: 'figure', value: formatQuantity },
      { label: 'Rate', kind: 'figure', value: ({ unitPrice }) => formatFigure(unitPrice) },
      { label: 'Amount', kind: 'figure', value: ({ amount }) => formatFigure(amount) },
    ],
    record.lines,
    ['Total', formatMoney(record.total, record.currency)],
  );

const moneyDocument = (record, { title, toLabel, particulars, detailsOf, noteLabel }) =>
  printable({
    title: `${title} ${record.number}`,
    issuer: record.issuer.name,
    stamp: STAMPS[record.status],
    body: [
      facts([
        ['From', partyText(record.issuer)],
        [toLabel, partyText(record.recipient)],
      ]),
      facts([...particulars, ['Total', formatMoney(record.total, record.currency)]]),
      linesTable(record, detailsOf),
      record.note && facts([[noteLabel, record.note]]),
      muted(`Amounts are in ${record.currency}. Dates and times are in ${record.timeZone}.`),
    ],
  });

const noShowNote = ({ kind, job }) => kind === 'service' && job.noShow && 'No-show';

export const invoiceDocument = (invoice) => {
  const references = referencesOf(invoice.lines);
  return moneyDocument(invoice, {
    title: 'Invoice',
    toLabel: 'To',
    particulars: [
      ['Date', dayOf(invoice.submittedAt ?? invoice.createdAt, invoice)],
      ['Paid on', dayOf(invoice.paidAt, invoice)],
    ],
    detailsOf: (line) =>
      isExtra(line)
        ? [LINE_LABELS[line.kind], references.get(line.assignmentId)]
        : [line.job.reference, line.job.clientName, noShowNote(line)],
    noteLabel: 'Note',
  });
};

export const formatPeriod = ({ periodStart, periodEnd }) =>
  periodStart === periodEnd
    ? formatDate(periodStart)
    : `${formatDate(periodStart).replace(` ${periodEnd.slice(0, 4)}`, '')} – ${formatDate(periodEnd)}`;

export const billDocument = (bill) =>
  moneyDocument(bill, {
    title: 'Bill',
    toLabel: 'Bill to',
    particulars: [
      ['Date', dayOf(bill.createdAt, bill)],
      ['Period', formatPeriod(bill)],
      ['Your reference', bill.reference],
    ],
    detailsOf: (line) => [
      line.job.reference,
      line.job.clientReference && `Your ref. ${line.job.clientReference}`,
      noShowNote(line),
    ],
    noteLabel: 'How to pay',
  });
