import { useSubmittedCount } from '../../hooks/useInvoices';
import { BillScreen } from '../../screens/admin/billing/BillDetail';
import BillingScreen from '../../screens/admin/billing/BillingScreen';
import InvoiceReviewScreen from '../../screens/admin/billing/InvoiceReviewScreen';
import {
  ProviderInvoicesCard,
  SubmittedInvoicesTile,
} from '../../screens/admin/billing/InvoiceSummaries';
import { NewBillScreen } from '../../screens/admin/billing/NewBill';
import TermsCard from '../../screens/admin/billing/TermsCard';
import InvoiceEditorScreen from '../../screens/common/billing/InvoiceEditorScreen';
import InvoiceScreen from '../../screens/common/billing/InvoiceScreen';
import JobMoneyCard from '../../screens/common/billing/JobMoneyCard';
import InvoicesScreen from '../../screens/provider/billing/InvoicesScreen';

const INVOICES = { name: 'Invoices', path: 'invoices', title: 'Invoices' };

export default {
  screens: [
    {
      ...INVOICES,
      role: 'provider',
      component: InvoicesScreen,
      tab: { emoji: '🧾', order: 35, onPhone: true },
    },
    {
      ...INVOICES,
      role: 'admin',
      component: InvoiceReviewScreen,
      tab: { emoji: '🧾', order: 50, useBadge: useSubmittedCount },
    },
    {
      name: 'Invoice',
      path: 'invoice/:id',
      title: 'Invoice',
      component: InvoiceScreen,
      opens: 'invoice',
    },
    {
      name: 'InvoiceEditor',
      path: 'write-invoice',
      title: 'Write an invoice',
      component: InvoiceEditorScreen,
    },
    {
      name: 'Billing',
      path: 'billing',
      title: 'Billing',
      role: 'admin',
      component: BillingScreen,
      tab: { emoji: '💵', order: 55 },
    },
    {
      name: 'NewBill',
      path: 'new-bill',
      title: 'New bill',
      role: 'admin',
      component: NewBillScreen,
    },
    {
      name: 'Bill',
      path: 'bill/:id',
      title: 'Client bill',
      role: 'admin',
      component: BillScreen,
      opens: 'clientBill',
    },
  ],
  slots: {
    dashboardTiles: [{ component: SubmittedInvoicesTile }],
    jobSections: [{ component: JobMoneyCard }],
    providerSections: [{ component: ProviderInvoicesCard }],
    settings: [{ component: TermsCard }],
    client: [{ component: TermsCard }],
  },
};
