// The agency's providers, searched and filtered.
import { useState } from 'react';
import { CREDENTIAL_STATUSES } from '#domain/credentials/schemas.js';
import { pick } from '#domain/records.js';
import ProviderCard from '../../../components/cards/ProviderCard';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import SplitView from '../../../components/common/SplitView';
import SearchBox from '../../../components/forms/SearchBox';
import Select from '../../../components/forms/Select';
import { useProviders } from '../../../hooks/useProviders';
import { useSelection } from '../../../hooks/useSelection';
import { useSession } from '../../../hooks/useSession';
import { languageOptions, optionsFrom, optionsOf, SERVICE_OPTIONS } from '../../../utils/options';
import Slot from '../../common/Slot';
import InviteButton from './InviteButton';
import ProviderProfile from './ProviderProfile';

const filtersFor = (agency) => ({
  serviceType: { label: 'Service', options: SERVICE_OPTIONS },
  language: { label: 'Language', options: languageOptions(agency) },
  credentialStatus: { label: 'Credentials', options: optionsOf(CREDENTIAL_STATUSES) },
  active: { label: 'Account', options: optionsFrom({ true: 'Active', false: 'Deactivated' }) },
});

const ProvidersScreen = ({ navigation, route: { params = {} } }) => {
  const { agency } = useSession();
  const selection = useSelection('Provider');
  const [search, setSearch] = useState('');
  const selects = filtersFor(agency);
  const filters = { ...pick(params, Object.keys(selects)), search };
  const providers = useProviders(filters);

  const header = (
    <>
      <SearchBox label="Search providers" onSearch={setSearch}>
        <InviteButton />
      </SearchBox>
      <Row wrap>
        {Object.entries(selects).map(([name, select]) => (
          <Select
            key={name}
            compact
            any="Any"
            {...select}
            value={params[name]}
            onChange={(value) => navigation.setParams({ [name]: value ?? undefined })}
          />
        ))}
        <Slot name="listTools" list="providers" filters={filters} />
      </Row>
    </>
  );

  return (
    <SplitView
      selection={selection}
      detail={(id) => <ProviderProfile id={id} />}
      emoji="👥"
      prompt="Choose a provider to see their profile"
    >
      <PagedList
        list={providers}
        header={header}
        renderItem={(provider) => (
          <ProviderCard
            {...{ provider, agency }}
            selected={provider.id === selection.selectedId}
            onPress={() => selection.open(provider.id)}
          />
        )}
        empty={
          Object.values(filters).some(Boolean) ? (
            <EmptyState emoji="🔍" title="Nobody matches" message="Try fewer filters." />
          ) : (
            <EmptyState
              emoji="👥"
              title="No providers yet"
              message="Press Invite for a code to give to your first one."
            />
          )
        }
      />
    </SplitView>
  );
};

export default ProvidersScreen;
