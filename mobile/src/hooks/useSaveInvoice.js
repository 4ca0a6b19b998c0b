// Saving an invoice takes up to three steps: the draft, its new receipts, then submitting it.
import { useState } from 'react';
import { isExtra } from '#domain/billing/lines.js';
import { uploadRequest } from '../services/documentPicker';
import { toast } from '../services/toast';
import { INVOICE_CHANGES, useInvoiceAction } from './useInvoices';
import { useWrite } from './useWrite';

const blameReceipt = (line) => (error) => {
  throw Object.assign(
    new Error(`The draft is saved, but not the receipt for ${line.description}`),
    {
      detail: error.message,
    },
  );
};

/** `id` is the draft's once there is one, so that trying again after a failed step makes no second. */
export const useSaveInvoice = (draftId) => {
  const [id, setId] = useState(draftId);
  const [busy, setBusy] = useState(false);
  const save = useWrite(
    (data) => (id ? { method: 'patch', url: `/invoices/${id}`, data } : { url: '/invoices', data }),
    { changes: INVOICE_CHANGES },
  );
  const attach = useWrite(
    ({ line, file }) => uploadRequest(`/invoices/${line.invoiceId}/lines/${line.id}/receipt`, file),
    { changes: INVOICE_CHANGES },
  );
  const submit = useInvoiceAction('submit');

  /** `files` has an entry for each extra line: its newly picked receipt, if any. */
  const send = async (fields, { files, andSubmit }) => {
    setBusy(true);
    try {
      const draft = await save.send(fields);
      setId(draft.id);
      for (const [index, line] of draft.lines.filter(isExtra).entries())
        if (files[index]) await attach.send({ line, file: files[index] }).catch(blameReceipt(line));
      if (andSubmit) await submit.send({ id: draft.id });
      else toast(`${draft.number} saved as a draft`);
      return draft;
    } finally {
      setBusy(false);
    }
  };
  return { id, send, busy, offline: save.offline };
};
