// What the agency requires for every job, and its catalogue of credential types.
import { useState } from 'react';
import { z } from 'zod';
import { requirementsSchema } from '#domain/credentials/schemas.js';
import { joinWords } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Loaded from '../../../components/common/Loaded';
import Page from '../../../components/common/Page';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Field from '../../../components/forms/Field';
import Submit from '../../../components/forms/Submit';
import { useSaveAgencyRequirements } from '../../../hooks/useCompliance';
import { useCredentialTypes } from '../../../hooks/useCredentialTypes';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import RequirementsField from '../../common/credentials/RequirementsField';
import TypeEditorDialog from './TypeEditorDialog';

const schema = z.object({ requiredCredentials: requirementsSchema });

const AgencyRequirements = () => {
  const { requiredCredentials } = useSession().agency;
  const form = useSchemaForm({
    schema,
    defaultValues: { requiredCredentials },
    write: useSaveAgencyRequirements(),
  });
  useDiscardGuard(form);
  return (
    <Card title="Required for every job" emoji="📌">
      <Text muted>
        Clients and single jobs can add to these. A booked job whose provider falls short is flagged
        at risk, and their offers are withdrawn.
      </Text>
      <Field form={form} name="requiredCredentials" as={RequirementsField} hideLabel />
      {form.formState.isDirty && <Submit form={form} label="Save requirements" />}
    </Card>
  );
};

const linesOf = (type, types) => {
  const lower = types.filter(({ id }) => type.countsAs.includes(id)).map(({ name }) => name);
  const issued = [type.perLanguage && 'language', type.perState && 'state'].filter(Boolean);
  return [
    type.aliases.join(', '),
    issued.length > 0 && `Issued per ${joinWords(issued)}`,
    lower.length > 0 && `Also counts as ${joinWords(lower)}`,
  ];
};

const Catalogue = () => {
  const query = useCredentialTypes();
  const [editing, setEditing] = useState(null);
  const add = (
    <Button small variant="outline" emoji="＋" label="Add type" onPress={() => setEditing({})} />
  );
  return (
    <Card title="Credential types" emoji="🗂️" aside={add}>
      <Loaded query={query}>
        {({ items: types }) => (
          <Stack gap="xs">
            {types.map((type) => (
              <ListRow
                flat
                key={type.id}
                title={type.name}
                lines={linesOf(type, types)}
                onPress={() => setEditing(type)}
              />
            ))}
            {editing && (
              <TypeEditorDialog type={editing} types={types} onClose={() => setEditing(null)} />
            )}
          </Stack>
        )}
      </Loaded>
    </Card>
  );
};

const RulesScreen = () => (
  <Page width="form">
    <AgencyRequirements />
    <Catalogue />
  </Page>
);

export default RulesScreen;
