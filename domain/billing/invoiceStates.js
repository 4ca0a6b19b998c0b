// The life of a provider's invoice.
import { billingProblem } from './problems.js';

export const INVOICE_STATUSES = ['draft', 'submitted', 'approved', 'rejected', 'paid'];

const ACTIONS = {
  edit: { from: 'draft', done: 'edited' },
  delete: { from: 'draft', done: 'deleted' },
  submit: { from: 'draft', to: 'submitted', stamp: 'submittedAt', done: 'submitted' },
  approve: { from: 'submitted', to: 'approved', stamp: 'reviewedAt', done: 'approved' },
  reject: { from: 'submitted', to: 'rejected', stamp: 'reviewedAt', done: 'rejected' },
  'mark-paid': { from: 'approved', to: 'paid', stamp: 'paidAt', done: 'marked paid' },
  copy: { from: 'rejected', done: 'copied' },
};

export const REVIEW_ACTIONS = ['approve', 'reject', 'mark-paid'];

export const invoiceAllows = ({ status }, action) => ACTIONS[action].from === status;
export const isFinal = ({ status }) => ['approved', 'paid'].includes(status);
export const doneWords = (action) => ACTIONS[action].done;

export const checkInvoiceAllows = (invoice, action) => {
  if (invoiceAllows(invoice, action)) return;
  const state = invoice.status === 'draft' ? 'a draft' : invoice.status;
  throw billingProblem('wrong_invoice_status', {
    message:
      invoice.status === ACTIONS[action].to
        ? `${invoice.number} is already ${state}.`
        : `${invoice.number} is ${state}, so it cannot be ${doneWords(action)}.`,
  });
};

/** The columns that `action` sets. Throws where the invoice's status forbids it. */
export const invoiceAfter = (invoice, action, now) => {
  checkInvoiceAllows(invoice, action);
  const { to, stamp } = ACTIONS[action];
  return { status: to, [stamp]: now };
};
