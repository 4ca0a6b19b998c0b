// The client and the place: one of its saved sites, or any address.
import { useWatch } from 'react-hook-form';
import { isOnSite } from '#domain/assignments/kinds.js';
import { nameKey } from '#domain/fields.js';
import { joinWords } from '#domain/words.js';
import Card from '../../../components/common/Card';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import SuggestBox from '../../../components/forms/SuggestBox';
import { useClientSuggestions } from '../../../hooks/useSuggestions';
import AddressFields from '../clients/AddressFields';
import { pinOf } from './jobValues';

const siteValues = (site) => ({
  address: site.address,
  arrivalNotes: site.arrivalNotes ?? '',
  ...pinOf(site),
});

/** A client's rates, and its site when it has only one. */
export const clientValues = ({ name, billRate, payRate, sites }) => ({
  clientName: name,
  billRate: billRate ?? '',
  payRate: payRate ?? '',
  ...(sites.length === 1 && siteValues(sites[0])),
});

const PlaceFields = ({ form }) => {
  const [clientName, address, mode] = useWatch({
    control: form.control,
    name: ['clientName', 'address', 'mode'],
  });
  const clients = useClientSuggestions(clientName);
  const client = clients.find(({ name }) => nameKey(name) === nameKey(clientName));

  const fill = (values) => {
    for (const [name, value] of Object.entries(values))
      form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  };
  // What the dispatcher has typed already wins over the client's defaults.
  const takeDefaults = (picked) => {
    const { billRate, payRate, clientName: _name, ...site } = clientValues(picked);
    const now = form.getValues();
    fill({
      billRate: now.billRate || billRate,
      payRate: now.payRate || payRate,
      ...(!now.address && site),
    });
  };
  const takeTypedClient = () =>
    client && form.getFieldState('clientName').isDirty && takeDefaults(client);
  const needs = client?.requiredCredentials.map((types) => joinWords(types, 'or'));

  return (
    <Card title="Client and place" emoji="📍">
      <Field
        form={form}
        name="clientName"
        as={SuggestBox}
        label="Client name"
        required
        most={6}
        suggestions={clients}
        onPick={takeDefaults}
        onBlur={takeTypedClient}
        hint={needs?.length ? `This client requires: ${needs.join('; ')}` : ''}
      />
      {client?.sites.length > 0 && (
        <Choices
          label="Saved sites"
          options={client.sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={client.sites.find((site) => site.address === address)?.id}
          onChange={(id) => fill(siteValues(client.sites.find((site) => site.id === id)))}
        />
      )}
      <AddressFields form={form} label={isOnSite({ mode }) ? 'Address' : "Consumer's town"} />
    </Card>
  );
};

export default PlaceFields;
