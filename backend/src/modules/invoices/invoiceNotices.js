import { doneWords } from '#domain/billing/invoiceStates.js';
import { notify } from '../notifications/notificationService.js';

/** Names no person, amount or reason, since it may show on a locked phone. */
export const notifyAboutInvoice = (ctx, userIds, { id, number }, action) =>
  notify(
    ctx,
    userIds.filter((userId) => userId !== ctx.user.id),
    {
      kind: `invoice-${doneWords(action).replace(' ', '-')}`,
      message: `Invoice ${doneWords(action)}: ${number}`,
      record: { kind: 'invoice', id },
    },
  );
