// The agencies that the person belongs to, with a way to switch or to join another.
import { useState } from 'react';
import { countOf } from '#domain/words.js';
import ActionRow from '../../../components/common/ActionRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import Pill from '../../../components/common/Pill';
import FormDialog from '../../../components/forms/FormDialog';
import { useOwnAgencies } from '../../../hooks/useAgency';
import { labelOf } from '../../../utils/options';
import { InviteCodeField, useJoinForm } from './joining';
import SwitchButton from './SwitchButton';

const JoinDialog = ({ onClose }) => {
  const form = useJoinForm();
  return (
    <FormDialog {...{ form, onClose }} title="Join another agency" submitLabel="Join agency">
      <InviteCodeField
        form={form}
        hint="Each agency has its own profile of you, and sees nothing of the others."
      />
    </FormDialog>
  );
};

const AgencyRow = ({ agency }) => (
  <ActionRow
    title={agency.name}
    lines={[
      labelOf(agency.role),
      agency.pendingOffers > 0 && `${countOf(agency.pendingOffers, 'offer')} waiting`,
    ]}
  >
    {agency.current ? <Pill label="Current" tone="info" /> : <SwitchButton agency={agency} />}
  </ActionRow>
);

const AgenciesCard = () => {
  const [joining, setJoining] = useState(false);
  return (
    <Card title="Your agencies" emoji="🏢">
      <Loaded query={useOwnAgencies()}>
        {({ items }) => items.map((agency) => <AgencyRow key={agency.id} agency={agency} />)}
      </Loaded>
      <Button variant="outline" label="Join another agency" onPress={() => setJoining(true)} />
      {joining && <JoinDialog onClose={() => setJoining(false)} />}
    </Card>
  );
};

export default AgenciesCard;
