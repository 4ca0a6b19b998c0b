// A client, on its own screen or beside the list.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { joinWords } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Facts from '../../../components/common/Facts';
import Loaded from '../../../components/common/Loaded';
import Page from '../../../components/common/Page';
import Row from '../../../components/common/Row';
import { useClient } from '../../../hooks/useClients';
import { useSession } from '../../../hooks/useSession';
import { hourly } from '../../../utils/jobWords';
import Slot from '../../common/Slot';
import ClientDialog from './ClientDialog';
import ListsCard from './ListsCard';
import SitesCard from './SitesCard';

const Summary = ({ client }) => {
  const navigation = useNavigation();
  const { currency } = useSession();
  const [editing, setEditing] = useState(false);
  const open = (screen) => () => navigation.navigate(screen, { clientId: client.id });
  const needs = client.requiredCredentials.map((types) => joinWords(types, 'or'));
  return (
    <Card title={client.name} emoji="🏛️">
      <Facts
        rows={[
          ['Bill rate', hourly(client.billRate, currency) || 'No default'],
          ['Pay rate', hourly(client.payRate, currency) || 'No default'],
          ['Requires', needs.join('\n') || 'No credentials of its own'],
        ]}
      />
      <Button label="New assignment" onPress={open('AssignmentEditor')} />
      <Row wrap>
        <Button small grow variant="outline" label="Edit client" onPress={() => setEditing(true)} />
        <Button small grow variant="outline" label="Jobs" onPress={open('Assignments')} />
      </Row>
      {editing && <ClientDialog client={client} onClose={() => setEditing(false)} />}
    </Card>
  );
};

const ClientDetail = ({ id }) => {
  const query = useClient(id);
  return (
    <Page width="form" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(client) => (
          <>
            <Summary client={client} />
            <SitesCard client={client} />
            <ListsCard title="Preferred and do not send" owner={{ clientId: id }} />
            <Slot name="client" client={client} />
          </>
        )}
      </Loaded>
    </Page>
  );
};

export const ClientScreen = ({ route }) => <ClientDetail id={route.params.id} />;

export default ClientDetail;
