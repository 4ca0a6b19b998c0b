// The finished jobs that are on no invoice, and the ways to invoice them. An admin names the provider.
import { useNavigation } from '@react-navigation/native';
import { totalOf } from '#domain/money/amounts.js';
import { countOf } from '#domain/words.js';
import TotalRow from '../../../components/billing/TotalRow';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import { useBillableJobs } from '../../../hooks/useInvoices';
import { useSession } from '../../../hooks/useSession';

const ReadyToInvoice = ({ providerId }) => {
  const navigation = useNavigation();
  const { currency } = useSession();
  const { items, data } = useBillableJobs(providerId);
  const start = (params) =>
    navigation.navigate('InvoiceEditor', { ...params, ...(providerId && { providerId }) });
  return (
    <>
      {items.length > 0 && (
        <TotalRow
          label={`${countOf(items.length, 'job')} ready to invoice`}
          total={totalOf(items.flatMap(({ lines }) => lines))}
          currency={currency}
        />
      )}
      {data && !items.length && <Text muted>No finished jobs are waiting to be invoiced.</Text>}
      <Row wrap>
        <Button
          grow
          variant={items.length ? 'outline' : 'solid'}
          label="New invoice"
          onPress={() => start()}
        />
        {items.length > 0 && (
          <Button grow label="Invoice all" onPress={() => start({ jobs: 'all' })} />
        )}
      </Row>
    </>
  );
};

export default ReadyToInvoice;
