// Invoices as the Dashboard and a provider's profile show them.
import { useNavigation } from '@react-navigation/native';
import { COUNT_CAP } from '#domain/fields.js';
import { cappedCount } from '#domain/words.js';
import InvoiceRow from '../../../components/billing/InvoiceRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import Text from '../../../components/common/Text';
import Tile from '../../../components/common/Tile';
import { useInvoiceCounts, useInvoices } from '../../../hooks/useInvoices';
import ReadyToInvoice from '../../common/billing/ReadyToInvoice';

export const SubmittedInvoicesTile = () => {
  const navigation = useNavigation();
  const counts = useInvoiceCounts();
  return (
    <Tile
      emoji="🧾"
      tone="warning"
      label="Submitted invoices"
      count={counts && cappedCount(counts.submitted ?? 0, COUNT_CAP)}
      onPress={() => navigation.navigate('Invoices', { status: 'submitted' })}
    />
  );
};

export const ProviderInvoicesCard = ({ provider: { id: providerId, active } }) => {
  const navigation = useNavigation();
  const list = useInvoices({ providerId, limit: 3 });
  const showAll = () => navigation.navigate('Invoices', { providerId, status: 'all' });
  return (
    <Card
      title="Invoices"
      emoji="🧾"
      aside={
        list.hasNextPage && <Button small variant="plain" label="All invoices" onPress={showAll} />
      }
    >
      {!active && <ReadyToInvoice providerId={providerId} />}
      <Loaded query={list}>
        {() => !list.items.length && <Text muted>No invoices yet.</Text>}
      </Loaded>
      {list.items.map((invoice) => (
        <InvoiceRow
          flat
          key={invoice.id}
          invoice={invoice}
          onPress={() => navigation.navigate('Invoice', { id: invoice.id })}
        />
      ))}
    </Card>
  );
};
