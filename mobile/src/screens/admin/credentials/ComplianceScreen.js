// Every active provider against what is required, as it will stand on a chosen date.
import { pick } from '#domain/records.js';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Tag from '../../../components/common/Tag';
import ComplianceRow from '../../../components/credentials/ComplianceRow';
import SearchBox from '../../../components/forms/SearchBox';
import Select from '../../../components/forms/Select';
import WhenBox from '../../../components/forms/WhenBox';
import { useClientOptions, useCompliance } from '../../../hooks/useCompliance';
import { useCatalogue } from '../../../hooks/useCredentialTypes';
import { useToday } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { STATE_OPTIONS } from '../../../utils/credentialLook';
import { roomFor } from '../../../utils/textSize';
import { languageOptions, optionsFrom } from '../../../utils/options';

const FILTERS = ['date', 'clientId', 'type', 'language', 'state', 'search', 'show'];
const SHOWN = { all: 'Everyone', gaps: 'Not cleared', cleared: 'Cleared' };

const ComplianceScreen = ({ route, navigation }) => {
  const { agency } = useSession();
  const today = useToday();
  const filters = pick(route.params ?? {}, FILTERS);
  // A date that is still being typed is not asked about.
  const date = filters.date >= '1950' ? filters.date : today;
  const list = useCompliance({ ...filters, date });
  const { columns = [], counts } = list.data?.pages[0] ?? {};
  const bound = (name) => ({
    value: filters[name],
    onChange: (value) => navigation.setParams({ [name]: value ?? undefined }),
  });
  const types = useCatalogue().types.map(({ name, aliases }) => ({
    value: name,
    label: name,
    keywords: aliases.join(' '),
  }));

  const header = (
    <>
      <Row wrap gap="md" align="flex-end">
        <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: roomFor(160) }}>
          <WhenBox required label="Valid on" {...bound('date')} value={filters.date ?? today} />
        </Stack>
        <Stack style={{ flexGrow: 3, flexShrink: 1, flexBasis: roomFor(200) }}>
          <SearchBox
            label="Search providers"
            initial={filters.search}
            onSearch={bound('search').onChange}
          />
        </Stack>
      </Row>
      <Row wrap>
        <Select
          compact
          label="Client"
          any="No client"
          options={useClientOptions()}
          {...bound('clientId')}
        />
        <Select
          compact
          label="Also require"
          any="Nothing more"
          options={types}
          {...bound('type')}
        />
        <Select
          compact
          label="Language"
          any="Any language"
          options={languageOptions(agency)}
          {...bound('language')}
        />
        <Select compact label="State" any="Any state" options={STATE_OPTIONS} {...bound('state')} />
      </Row>
      {columns.length > 0 && (
        <>
          <Row wrap>
            {columns.map(({ label, met }) => (
              <Tag
                key={label}
                tone={met === counts.all ? 'success' : 'warning'}
                label={`${label}: ${met} of ${counts.all}`}
              />
            ))}
          </Row>
          <FilterTabs
            label="Providers to show"
            {...bound('show')}
            value={filters.show ?? 'all'}
            tabs={optionsFrom(SHOWN).map((tab) => ({ ...tab, count: counts[tab.value] }))}
          />
        </>
      )}
    </>
  );

  return (
    <PagedList
      list={list}
      items={columns.length ? list.items : []}
      keyOf={({ providerId }) => providerId}
      header={header}
      renderItem={(row) => (
        <ComplianceRow
          {...{ row, columns }}
          onProvider={() => navigation.navigate('Provider', { id: row.providerId })}
          onCredential={(id) => navigation.navigate('Credential', { id })}
        />
      )}
      empty={
        columns.length ? (
          <EmptyState emoji="🔍" title="Nobody here" message="No provider fits these filters." />
        ) : (
          <EmptyState
            emoji="📌"
            title="Nothing is required yet"
            message="Choose a client or a type above, or say what every job needs."
          >
            <Button
              label="Set requirements"
              onPress={() => navigation.navigate('CredentialRules')}
            />
          </EmptyState>
        )
      }
    />
  );
};

export default ComplianceScreen;
