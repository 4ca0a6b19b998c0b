// Invoices under status tabs, with the chosen one beside them where there is room.
import { useNavigation } from '@react-navigation/native';
import { COUNT_CAP } from '#domain/fields.js';
import { cappedCount } from '#domain/words.js';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import SplitView from '../../../components/common/SplitView';
import FilterTabs from '../../../components/common/FilterTabs';
import { useInvoiceCounts } from '../../../hooks/useInvoices';
import { useSelection } from '../../../hooks/useSelection';
import { labelOf } from '../../../utils/options';
import Slot from '../Slot';
import InvoiceDetail from './InvoiceDetail';

/** An empty status is "All". `renderRow(invoice, rowProps)` draws an InvoiceRow. */
const InvoiceList = ({ statuses, filters, onStatus, above, tools, renderRow, ...listProps }) => {
  const navigation = useNavigation();
  const selection = useSelection('Invoice');
  const counts = useInvoiceCounts();
  const tabs = statuses.map((value) => ({
    value,
    label: value ? labelOf(value) : 'All',
    count: filters.providerId ? undefined : cappedCount(counts?.[value], COUNT_CAP),
  }));
  return (
    <SplitView
      selection={selection}
      emoji="🧾"
      prompt="Choose an invoice"
      detail={(id) => (
        <InvoiceDetail id={id} onDeleted={() => navigation.setParams({ selected: undefined })} />
      )}
    >
      <PagedList
        {...listProps}
        header={
          <>
            {above}
            <FilterTabs label="Status" tabs={tabs} value={filters.status} onChange={onStatus} />
            <Row wrap style={{ justifyContent: 'flex-end' }}>
              {tools}
              <Slot name="listTools" list="invoices" filters={filters} />
            </Row>
          </>
        }
        renderItem={(invoice) =>
          renderRow(invoice, {
            invoice,
            selected: invoice.id === selection.selectedId,
            onPress: () => selection.open(invoice.id),
          })
        }
      />
    </SplitView>
  );
};

export default InvoiceList;
