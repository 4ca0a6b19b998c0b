// Providers' invoices.
import { useEffect, useState } from 'react';
import { doneWords } from '#domain/billing/invoiceStates.js';
import { MAX_INVOICE_JOBS } from '#domain/billing/schemas.js';
import { COUNT_CAP, MAX_PAGE_SIZE } from '#domain/fields.js';
import { countOf } from '#domain/words.js';
import { toast } from '../services/toast';
import { useList, useRecord } from './useServerData';
import { useSession } from './useSession';
import { useWrite } from './useWrite';

export const INVOICE_CHANGES = ['invoice', 'assignment'];

export const useInvoices = (params) =>
  useList('/invoices', {
    params: { ...params, brief: true },
    live: ['invoice'],
    saved: !useSession().isAdmin,
  });

export const useInvoiceCounts = () =>
  useRecord('/invoices/counts', { params: { atMost: COUNT_CAP }, live: ['invoice'], saved: true })
    .data;

export const useSubmittedCount = () => useInvoiceCounts()?.submitted ?? 0;

export const useInvoice = (id) =>
  useRecord(`/invoices/${id}`, { live: [`invoice:${id}`, 'provider'], enabled: Boolean(id) });

/** The oldest jobs that can be invoiced, as many as fit on one invoice. Only an admin names a provider. */
export const useBillableJobs = (providerId) => {
  const list = useList('/invoices/billable', {
    params: { providerId, limit: MAX_PAGE_SIZE },
    live: INVOICE_CHANGES,
    saved: !providerId,
    enabled: Boolean(providerId) === useSession().isAdmin,
  });
  const { items, hasNextPage, isFetchingNextPage, error, loadMore } = list;
  const wantsMore = hasNextPage && items.length < MAX_INVOICE_JOBS;
  useEffect(() => {
    if (wantsMore && !isFetchingNextPage && !error) loadMore();
  });
  // Once whole it stays shown, or a job finished meanwhile could close the editor.
  const [wasWhole, setWasWhole] = useState(false);
  if (list.data && !wantsMore && !wasWhole) setWasWhole(true);
  return { ...list, data: wasWhole ? list.data : undefined };
};

/** One of submit, approve, reject, mark-paid and copy. Its input is `{id, reason?}`. */
export const useInvoiceAction = (action) =>
  useWrite(({ id, ...data }) => ({ url: `/invoices/${id}/${action}`, data }), {
    changes: INVOICE_CHANGES,
    success: ({ number }) =>
      action === 'copy' ? `Copied to ${number}` : `${number} ${doneWords(action)}`,
  });

export const useDeleteInvoice = () =>
  useWrite(({ id }) => ({ method: 'delete', url: `/invoices/${id}` }), {
    changes: INVOICE_CHANGES,
    success: 'Draft deleted',
  });

const reportReview = (action, { done, skipped }) =>
  toast(`${countOf(done.length, 'invoice')} ${doneWords(action)}`, {
    ...(skipped.length && {
      tone: 'warning',
      message: `${skipped.length} skipped. ${skipped[0].message}`,
    }),
  });

/** Takes `{ids, reason?}`. */
export const useReviewInvoices = (action) =>
  useWrite((data) => ({ url: '/invoices/review', data: { ...data, action } }), {
    changes: INVOICE_CHANGES,
    onSuccess: (outcome) => reportReview(action, outcome),
  });
