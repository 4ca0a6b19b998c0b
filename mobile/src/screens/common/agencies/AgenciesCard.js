// The agencies that the person belongs to, with a way to switch or to join another.
import { useState } from 'react';
import { redeemSchema } from '#domain/accounts/schemas.js';
import { countOf } from '#domain/words.js';
import ActionRow from '../../../components/common/ActionRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import Pill from '../../../components/common/Pill';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useJoinAgency } from '../../../hooks/useAccount';
import { useOwnAgencies } from '../../../hooks/useAgency';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { labelOf } from '../../../utils/options';
import SwitchButton from './SwitchButton';

const JoinDialog = ({ onClose }) => {
  const form = useSchemaForm({
    schema: redeemSchema,
    defaultValues: { code: '' },
    write: useJoinAgency(),
  });
  return (
    <FormDialog {...{ form, onClose }} title="Join another agency" submitLabel="Join agency">
      <Field
        form={form}
        name="code"
        label="Invite code"
        required
        kind="code"
        hint="Each agency has its own profile of you, and sees nothing of the others."
        onSubmit={form.submit}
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
