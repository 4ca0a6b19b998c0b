// What the agency bills its clients, and the terms that jobs are charged on.
import { useList, useRecord } from './useServerData';
import { useWrite } from './useWrite';

const UNBILLED_CHANGES = ['clientBill', 'assignment', 'client'];

export const useUnbilled = () => useList('/client-bills/unbilled', { live: UNBILLED_CHANGES });

export const useBills = (params) =>
  useList('/client-bills', { params: { ...params, brief: true }, live: ['clientBill'] });

export const useBill = (id) => useRecord(`/client-bills/${id}`, { live: [`clientBill:${id}`] });

/** `period` is null while it is not valid. */
export const useBillPreview = (period) =>
  useRecord('/client-bills/preview', {
    params: period ?? {},
    enabled: Boolean(period),
    live: UNBILLED_CHANGES,
    gcTime: 0,
  });

export const useCreateBill = () =>
  useWrite((data) => ({ url: '/client-bills', data }), {
    changes: ['clientBill'],
    success: ({ number }) => `${number} created`,
  });

export const useVoidBill = (id) =>
  useWrite((data) => ({ url: `/client-bills/${id}/void`, data }), {
    changes: ['clientBill'],
    success: ({ number }) => `${number} voided`,
  });

const termsUrl = (clientId) => `${clientId ? `/clients/${clientId}` : ''}/billing-terms`;

/** A client's own, or with no id the agency's. */
export const useTerms = (clientId) => useRecord(termsUrl(clientId), { live: ['billingTerms'] });

export const useSaveTerms = (clientId) =>
  useWrite((data) => ({ method: 'put', url: termsUrl(clientId), data }), {
    changes: ['billingTerms'],
    success: 'Billing terms saved',
  });

export const useJobMoney = (id) =>
  useRecord(`/assignments/${id}/billing`, { live: [`assignment:${id}`, 'invoice', 'clientBill'] });

export const useChargeCancellation = (id) =>
  useWrite((data) => ({ url: `/assignments/${id}/cancellation-charge`, data }), {
    changes: ['assignment', 'invoice'],
  });
