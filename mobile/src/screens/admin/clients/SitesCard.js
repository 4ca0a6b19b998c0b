// A client's saved sites.
import { useState } from 'react';
import { siteSchema } from '#domain/clients/schemas.js';
import { PRECISION_LABELS } from '#domain/geo/precision.js';
import ActionRow from '../../../components/common/ActionRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useRemoveSite, useSaveSite } from '../../../hooks/useClients';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { confirm } from '../../../store/questionStore';
import { pinOf } from '../editor/jobValues';
import AddressFields from './AddressFields';

const BLANK = { name: '', address: '', arrivalNotes: '' };

const SiteDialog = ({ client, site, onClose }) => {
  const form = useSchemaForm({
    schema: siteSchema,
    defaultValues: { ...site, ...pinOf(site) },
    write: useSaveSite(client.id, site.id),
    onSaved: onClose,
  });
  return (
    <FormDialog {...{ form, onClose }} title={site.id ? 'Edit site' : 'Add site'}>
      <Field form={form} name="name" label="Site name" required placeholder="Such as Main campus" />
      <AddressFields form={form} />
      <Field
        form={form}
        name="arrivalNotes"
        label="Arrival notes"
        multiline
        hint="Parking, the entrance, whom to ask for."
      />
    </FormDialog>
  );
};

const SiteRow = ({ client, site, onEdit }) => {
  const write = useRemoveSite(client.id, site.id);
  const remove = async () => {
    const message = 'Jobs already booked there keep their address.';
    if (await confirm({ title: `Remove ${site.name}?`, message, yes: 'Remove' })) write.run();
  };
  const button = (label) => ({ label, variant: 'plain', 'aria-label': `${label} ${site.name}` });
  return (
    <ActionRow
      title={site.name}
      lines={[site.address, PRECISION_LABELS[site.locationPrecision], site.arrivalNotes]}
    >
      <Button {...button('Edit')} small onPress={onEdit} />
      <Button {...button('Remove')} small tone="danger" write={write} onPress={remove} />
    </ActionRow>
  );
};

const SitesCard = ({ client }) => {
  const [editing, setEditing] = useState(null);
  return (
    <Card
      title="Sites"
      emoji="📍"
      aside={<Button small variant="outline" label="Add site" onPress={() => setEditing(BLANK)} />}
    >
      {client.sites.map((site) => (
        <SiteRow key={site.id} {...{ client, site }} onEdit={() => setEditing(site)} />
      ))}
      {!client.sites.length && (
        <Text muted>Save a site, and its address and arrival notes fill in on new jobs.</Text>
      )}
      {editing && <SiteDialog client={client} site={editing} onClose={() => setEditing(null)} />}
    </Card>
  );
};

export default SitesCard;
