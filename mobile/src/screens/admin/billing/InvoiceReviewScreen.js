// The agency's invoices. Submitted and approved ones can be ticked and dealt with together.
import { useState } from 'react';
import { invoiceAllows, REVIEW_ACTIONS } from '#domain/billing/invoiceStates.js';
import { MAX_REVIEWED_AT_ONCE } from '#domain/billing/schemas.js';
import { formatMoney, totalOf } from '#domain/money/amounts.js';
import { groupBy } from '#domain/records.js';
import { countOf } from '#domain/words.js';
import InvoiceRow from '../../../components/billing/InvoiceRow';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Toggle from '../../../components/forms/Toggle';
import { useInvoices } from '../../../hooks/useInvoices';
import theme from '../../../utils/theme';
import InvoiceList from '../../common/billing/InvoiceList';
import ReviewButtons from '../../common/billing/ReviewButtons';

const STATUSES = ['submitted', 'approved', 'paid', 'rejected', 'draft', ''];

const isReviewable = (invoice) => REVIEW_ACTIONS.some((action) => invoiceAllows(invoice, action));

// The agency's currency may have changed between invoices.
const sumOf = (invoices) =>
  [...groupBy(invoices, 'currency')]
    .map(([currency, same]) =>
      formatMoney(totalOf(same.map(({ total }) => ({ amount: total }))), currency),
    )
    .join(' + ');

const InvoiceReviewScreen = ({ route, navigation }) => {
  const { providerId, status: wanted = 'submitted' } = route.params ?? {};
  const status = wanted === 'all' ? '' : wanted;
  const list = useInvoices({ status, providerId });
  const [tickedIds, setTickedIds] = useState([]);
  const tickable = list.items
    .filter((invoice) => invoice.status === status && isReviewable(invoice))
    .slice(0, MAX_REVIEWED_AT_ONCE);
  const ticked = tickable.filter(({ id }) => tickedIds.includes(id));

  const renderRow = (invoice, props) => (
    <Row gap="xs">
      {tickable.includes(invoice) && (
        <Stack style={{ width: theme.size.target }}>
          <Toggle
            aria-label={`Select ${invoice.number} from ${invoice.providerName}`}
            value={ticked.includes(invoice)}
            onChange={(on) =>
              setTickedIds((ids) =>
                on ? [...ids, invoice.id] : ids.filter((id) => id !== invoice.id),
              )
            }
          />
        </Stack>
      )}
      <Stack grow>
        <InvoiceRow named {...props} />
      </Stack>
    </Row>
  );

  return (
    <InvoiceList
      {...{ list, renderRow }}
      statuses={STATUSES}
      filters={{ status, providerId }}
      onStatus={(next) => {
        setTickedIds([]);
        navigation.setParams({ status: next || 'all' });
      }}
      above={
        providerId && (
          <Notice message="These are one provider's invoices.">
            <Button
              small
              variant="outline"
              label="Show everyone's"
              onPress={() => navigation.setParams({ providerId: undefined })}
            />
          </Notice>
        )
      }
      tools={
        tickable.length > 1 && (
          <Stack grow>
            <Toggle
              variant="label"
              label={`Select all ${tickable.length}${list.hasNextPage ? ' loaded' : ''}`}
              value={ticked.length === tickable.length}
              onChange={(on) => setTickedIds(on ? tickable.map(({ id }) => id) : [])}
            />
          </Stack>
        )
      }
      footer={
        ticked.length > 0 && (
          <>
            <Text variant="strong">
              {ticked.length} selected · {sumOf(ticked)}
            </Text>
            <ReviewButtons
              ids={ticked.map(({ id }) => id)}
              status={status}
              subject={countOf(ticked.length, 'invoice')}
              suffix={` ${ticked.length}`}
              onDone={() => setTickedIds([])}
            />
          </>
        )
      }
      empty={
        <EmptyState
          emoji="🧾"
          title={status ? `No ${status} invoices` : 'No invoices yet'}
          message="Providers invoice their finished jobs, and each invoice appears here at once."
        />
      }
    />
  );
};

export default InvoiceReviewScreen;
