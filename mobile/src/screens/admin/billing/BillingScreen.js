// Agency billing: what each client has not been billed for, and the bills so far.
import { useNavigation } from '@react-navigation/native';
import { formatPeriod } from '#domain/billing/documents.js';
import { formatMoney } from '#domain/money/amounts.js';
import { pick } from '#domain/records.js';
import { countOf } from '#domain/words.js';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import SplitView from '../../../components/common/SplitView';
import Tag from '../../../components/common/Tag';
import Text from '../../../components/common/Text';
import { useBills, useUnbilled } from '../../../hooks/useClientBills';
import { useSelection } from '../../../hooks/useSelection';
import { useSession } from '../../../hooks/useSession';
import Slot from '../../common/Slot';
import BillDetail from './BillDetail';
import NewBill from './NewBill';

const TABS = [
  { value: 'unbilled', label: 'Unbilled' },
  { value: 'issued', label: 'Bills' },
  { value: 'void', label: 'Void' },
];

const Unbilled = ({ tabs }) => {
  const navigation = useNavigation();
  const { currency } = useSession();
  const list = useUnbilled();
  const selection = useSelection();
  const periodOf = (row) => pick(row, ['clientName', 'periodStart', 'periodEnd']);
  const open = (row) =>
    selection.beside ? selection.open(row.clientId) : navigation.navigate('NewBill', periodOf(row));
  const chosen = list.items.find(({ clientId }) => clientId === selection.selectedId);

  return (
    <SplitView
      selection={{ ...selection, selectedId: chosen?.clientId }}
      emoji="💵"
      prompt="Choose a client to bill"
      detail={() => (
        <NewBill
          {...periodOf(chosen)}
          onCreated={({ id }) => navigation.setParams({ show: 'issued', selected: id })}
        />
      )}
    >
      <PagedList
        list={list}
        keyOf={({ clientId }) => clientId}
        header={tabs}
        empty={
          <EmptyState
            emoji="💵"
            title="Nothing to bill"
            message="A job appears here when its provider checks out."
          />
        }
        renderItem={(row) => (
          <ListRow
            emoji="🏢"
            title={row.clientName}
            lines={[`${countOf(row.jobCount, 'job')} · ${formatPeriod(row)}`]}
            aside={<Text variant="strong">{formatMoney(row.total, currency)}</Text>}
            selected={row === chosen}
            onPress={() => open(row)}
          >
            {row.flaggedCount > 0 && (
              <Row>
                <Tag
                  emoji="⚠️"
                  tone="danger"
                  label={`${countOf(row.flaggedCount, 'time')} to check`}
                />
              </Row>
            )}
          </ListRow>
        )}
      />
    </SplitView>
  );
};

const Bills = ({ tabs, status }) => {
  const selection = useSelection('Bill');
  return (
    <SplitView
      selection={selection}
      emoji="💵"
      prompt="Choose a bill"
      detail={(id) => <BillDetail id={id} />}
    >
      <PagedList
        list={useBills({ status })}
        header={
          <>
            {tabs}
            <Row wrap>
              <Slot name="listTools" list="client-bills" filters={{ status }} />
            </Row>
          </>
        }
        empty={
          <EmptyState
            emoji="💵"
            title={status === 'void' ? 'No void bills' : 'No bills yet'}
            message="To create a bill, choose a client under Unbilled."
          />
        }
        renderItem={(bill) => (
          <ListRow
            emoji="💵"
            title={bill.clientName}
            lines={[`${bill.number} · ${formatPeriod(bill)}`]}
            aside={
              <Pill status={bill.status} tone={bill.status === 'issued' ? 'info' : 'neutral'} />
            }
            selected={bill.id === selection.selectedId}
            onPress={() => selection.open(bill.id)}
          >
            <Text variant="strong">{formatMoney(bill.total, bill.currency)}</Text>
          </ListRow>
        )}
      />
    </SplitView>
  );
};

const BillingScreen = ({ route, navigation }) => {
  const { show = 'unbilled' } = route.params ?? {};
  const change = (next) => navigation.setParams({ show: next, selected: undefined });
  const tabs = <FilterTabs label="Show" tabs={TABS} value={show} onChange={change} />;
  return show === 'unbilled' ? <Unbilled tabs={tabs} /> : <Bills tabs={tabs} status={show} />;
};

export default BillingScreen;
