// A provider as an admin sees them, on their own screen or beside the list.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Linking } from 'react-native';
import { countOf } from '#domain/words.js';
import {
  languagesOfProvider,
  ProviderStanding,
  servicesOfProvider,
} from '../../../components/cards/ProviderCard';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Facts from '../../../components/common/Facts';
import Loaded from '../../../components/common/Loaded';
import Page from '../../../components/common/Page';
import Row from '../../../components/common/Row';
import { useAssignmentCounts } from '../../../hooks/useAssignments';
import { useProvider, useSetProviderActive } from '../../../hooks/useProviders';
import { useSession } from '../../../hooks/useSession';
import { confirm } from '../../../store/questionStore';
import { hourly } from '../../../utils/jobWords';
import Slot from '../../common/Slot';
import EditProviderDialog from './EditProviderDialog';

const ActiveButton = ({ provider: { id, name, email, active } }) => {
  const write = useSetProviderActive(id);
  const counts = useAssignmentCounts({ providerId: id, when: 'upcoming' }).data?.byStatus;
  const booked = counts ? counts.accepted + counts.in_progress : 0;
  const deactivate = async () => {
    const message =
      'They are signed out and their pending offers are withdrawn.' +
      (booked
        ? ` They hold ${countOf(booked, 'booked job')}, which will be flagged at risk until you reassign.`
        : '');
    if (await confirm({ title: `Deactivate ${name || email}?`, message, yes: 'Deactivate' }))
      write.run(false);
  };
  return active ? (
    <Button variant="outline" tone="danger" label="Deactivate" write={write} onPress={deactivate} />
  ) : (
    <Button variant="outline" label="Reactivate" write={write} onPress={() => write.run(true)} />
  );
};

const ProfileBody = ({ provider }) => {
  const navigation = useNavigation();
  const { agency, currency } = useSession();
  const [editing, setEditing] = useState(false);
  const { phone, travelRadiusKm, rating } = provider;
  return (
    <>
      <Card
        title={provider.name || provider.email}
        emoji="👤"
        aside={<ProviderStanding provider={provider} />}
      >
        <Facts
          rows={[
            ['E-mail', provider.email],
            ['Phone', phone],
            ['Services', servicesOfProvider(provider)],
            ['Languages', languagesOfProvider(provider, agency)],
            ['Hourly rate', hourly(provider.payRate, currency)],
            ['Works as', provider.isStaff ? 'Staff' : 'Contractor'],
            ['Home base', provider.homeAddress],
            ['Travels up to', travelRadiusKm && `${travelRadiusKm} km`],
            ['Rating', rating && `${rating} of 5`],
          ]}
        />
        <Row wrap>
          <Slot name="providerActions" provider={provider} />
          {phone && (
            <Button
              small
              grow
              variant="outline"
              label="Call"
              onPress={() =>
                Linking.openURL(`tel:${phone.split(/x|ext/i)[0].replace(/[^\d+]/g, '')}`)
              }
            />
          )}
          <Button
            small
            grow
            variant="outline"
            label="Jobs"
            onPress={() => navigation.navigate('Assignments', { providerId: provider.id })}
          />
          <Button
            small
            grow
            variant="outline"
            label="Edit profile"
            onPress={() => setEditing(true)}
          />
        </Row>
      </Card>
      <Slot name="providerSections" provider={provider} />
      <ActiveButton provider={provider} />
      {editing && <EditProviderDialog provider={provider} onClose={() => setEditing(false)} />}
    </>
  );
};

const ProviderProfile = ({ id }) => {
  const query = useProvider(id);
  return (
    <Page width="form" onRefresh={query.refetch}>
      <Loaded query={query}>{(provider) => <ProfileBody provider={provider} />}</Loaded>
    </Page>
  );
};

export default ProviderProfile;
