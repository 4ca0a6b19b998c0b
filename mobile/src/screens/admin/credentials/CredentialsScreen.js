// The agency's credentials: the review queue, those about to expire, and all the rest.
import { EXPIRING_DAYS } from '#domain/credentials/expiry.js';
import { CREDENTIAL_STATUSES } from '#domain/credentials/schemas.js';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import SplitView from '../../../components/common/SplitView';
import Text from '../../../components/common/Text';
import Select from '../../../components/forms/Select';
import { useCredentialSummary, useReviewQueue } from '../../../hooks/useCompliance';
import { useCredentials } from '../../../hooks/useCredentials';
import { useSelection } from '../../../hooks/useSelection';
import { useSession } from '../../../hooks/useSession';
import { unblocksWords } from '../../../utils/credentialLook';
import { optionsOf } from '../../../utils/options';
import CredentialRow from '../../common/credentials/CredentialRow';
import Slot from '../../common/Slot';
import CredentialReview from './CredentialReview';

const LIST_WIDTH = 390;
const STATUS_OPTIONS = optionsOf(CREDENTIAL_STATUSES);
const EMPTY = {
  queue: {
    emoji: '✅',
    title: 'Nothing to review',
    message: 'What providers send in appears here at once.',
  },
  expiring: {
    emoji: '📅',
    title: 'Nothing is about to expire',
    message: `Credentials appear here ${EXPIRING_DAYS} days before their last day, until they are renewed.`,
  },
  all: {
    emoji: '🪪',
    title: 'No credentials',
    message: 'Providers add their own, under Credentials in their app.',
  },
};
const LINKS = {
  Compliance: 'Compliance',
  Report: 'CredentialReport',
  Requirements: 'CredentialRules',
};

const CredentialsScreen = ({ route, navigation }) => {
  const { timeZone } = useSession();
  const { status, show: asked } = route.params ?? {};
  const show = Object.hasOwn(EMPTY, asked ?? '') ? asked : 'queue';
  const isQueue = show === 'queue';
  const filters = { queue: { status: 'pending' }, expiring: { expiring: true }, all: { status } }[
    show
  ];
  const queue = useReviewQueue({ enabled: isQueue });
  const others = useCredentials(filters, { enabled: !isQueue });
  const summary = useCredentialSummary().data;
  const selection = useSelection('Credential');
  const open = (id) =>
    isQueue && !selection.beside
      ? navigation.navigate('Credential', { id, from: 'queue' })
      : selection.open(id);

  const header = (
    <>
      <Row wrap>
        {Object.entries(LINKS).map(([label, screen]) => (
          <Button
            key={label}
            small
            grow
            variant="outline"
            label={label}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Row>
      <FilterTabs
        label="Credentials to show"
        value={show}
        onChange={(next) => navigation.setParams({ show: next, selected: undefined })}
        tabs={[
          { value: 'queue', label: 'To review', count: summary?.pending },
          { value: 'expiring', label: 'Expiring', count: summary?.expiring },
          { value: 'all', label: 'All' },
        ]}
      />
      {!isQueue && (
        <Row wrap>
          {show === 'all' && (
            <Select
              compact
              label="Status"
              any="Any status"
              options={STATUS_OPTIONS}
              value={status}
              onChange={(next) => navigation.setParams({ status: next ?? undefined })}
            />
          )}
          <Slot name="listTools" list="credentials" filters={filters} />
        </Row>
      )}
    </>
  );

  return (
    <SplitView
      selection={selection}
      listWidth={LIST_WIDTH}
      emoji="🪪"
      prompt="Choose a credential"
      detail={(id) => <CredentialReview id={id} onNext={isQueue ? selection.open : undefined} />}
    >
      <PagedList
        list={isQueue ? queue : others}
        header={header}
        empty={<EmptyState {...EMPTY[show]} />}
        renderItem={(credential) => (
          <CredentialRow
            named
            credential={credential}
            selected={credential.id === selection.selectedId}
            onPress={() => open(credential.id)}
          >
            {credential.unblocks?.next && (
              <Text variant="label" tone={credential.unblocks.atRisk ? 'danger' : 'info'}>
                {unblocksWords(credential.unblocks, timeZone)}
              </Text>
            )}
          </CredentialRow>
        )}
      />
    </SplitView>
  );
};

export default CredentialsScreen;
