// The client and the place: a saved site or an address, what it resolved to, and a corrected pin.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isOnSite } from '#domain/assignments/kinds.js';
import { nameKey } from '#domain/fields.js';
import { PRECISION_LABELS } from '#domain/geo/precision.js';
import { joinWords } from '#domain/words.js';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Disclosure from '../../../components/common/Disclosure';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import SuggestBox from '../../../components/forms/SuggestBox';
import { useResolvedAddress } from '../../../hooks/useAssignments';
import { useSettled } from '../../../hooks/useSettled';
import { useClientSuggestions } from '../../../hooks/useSuggestions';
import { pinOf } from './jobValues';

export const siteValues = (site) => ({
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

const describePlace = ({ data, error }, isPinned) => {
  if (isPinned) return PRECISION_LABELS.exact;
  if (data) return `${data.place}. ${PRECISION_LABELS[data.precision]}.`;
  return error?.fields ? 'Not found yet. Add the town and state, or the postcode.' : '';
};

const PlaceFields = ({ form }) => {
  const [clientName, address, lat, mode] = useWatch({
    control: form.control,
    name: ['clientName', 'address', 'lat', 'mode'],
  });
  const clients = useClientSuggestions(clientName);
  const client = clients.find(({ name }) => nameKey(name) === nameKey(clientName));
  const resolved = useResolvedAddress(useSettled(address.trim()));
  const isPinned = lat !== '';
  const [showsPin, setShowsPin] = useState(false);
  const { errors } = form.formState;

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
      <Field
        form={form}
        name="address"
        label={isOnSite({ mode }) ? 'Address' : "Consumer's town"}
        required
        hint={describePlace(resolved, isPinned)}
        onChange={() => isPinned && !showsPin && fill({ lat: '', lng: '' })}
      />
      <Disclosure label="Correct the pin" open={showsPin} onChange={setShowsPin} />
      {Boolean(showsPin || errors.lat || errors.lng) && (
        <Columns min={130}>
          <Field
            form={form}
            name="lat"
            label="Latitude"
            kind="signed"
            placeholder={resolved.data?.lat.toFixed(5)}
            hint="You can paste both from a map."
            onChange={(typed) => {
              const pair = typed.match(/^\s*(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\s*$/);
              if (pair) fill({ lat: pair[1], lng: pair[2] });
            }}
          />
          <Field
            form={form}
            name="lng"
            label="Longitude"
            kind="signed"
            placeholder={resolved.data?.lng.toFixed(5)}
          />
        </Columns>
      )}
    </Card>
  );
};

export default PlaceFields;
