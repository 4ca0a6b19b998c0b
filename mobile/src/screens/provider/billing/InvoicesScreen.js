// A provider's own invoices.
import { useState } from 'react';
import { INVOICE_STATUSES } from '#domain/billing/invoiceStates.js';
import InvoiceRow from '../../../components/billing/InvoiceRow';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import { useInvoices } from '../../../hooks/useInvoices';
import InvoiceList from '../../common/billing/InvoiceList';
import ReadyToInvoice from '../../common/billing/ReadyToInvoice';

const InvoicesScreen = () => {
  const [status, setStatus] = useState('');
  return (
    <InvoiceList
      list={useInvoices({ status })}
      statuses={['', ...INVOICE_STATUSES]}
      filters={{ status }}
      onStatus={setStatus}
      above={
        <Card>
          <ReadyToInvoice />
        </Card>
      }
      renderRow={(_invoice, props) => <InvoiceRow emoji="🧾" {...props} />}
      empty={
        <EmptyState
          emoji="🧾"
          title={status ? `No ${status} invoices` : 'No invoices yet'}
          message="A job can be invoiced as soon as you check out of it."
        />
      }
    />
  );
};

export default InvoicesScreen;
