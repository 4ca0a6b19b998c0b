// Makes invite codes, then shows them.
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { INVITE_DAYS, MAX_INVITES_AT_ONCE, ROLES } from '#domain/accounts/policy.js';
import { inviteBatchSchema } from '#domain/accounts/schemas.js';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Dialog from '../../../components/common/Dialog';
import Text from '../../../components/common/Text';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useCreateInvites } from '../../../hooks/useAgency';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { optionsOf } from '../../../utils/options';

const CodesDialog = ({ invites, onClose }) => {
  const [copied, setCopied] = useState(false);
  const codes = invites.map(({ code }) => code).join('\n');
  return (
    <Dialog
      title={countOf(invites.length, `${invites[0].role} invite`)}
      onClose={onClose}
      footer={
        <Button
          label={copied ? 'Copied' : 'Copy'}
          onPress={async () => setCopied(await setStringAsync(codes))}
        />
      }
    >
      <Text>
        Each person signs in, chooses “Join agency” and enters a code. A code works once, for{' '}
        {INVITE_DAYS} days.
      </Text>
      <Text variant="title" center selectable style={{ letterSpacing: 3 }}>
        {codes}
      </Text>
    </Dialog>
  );
};

const InviteBatchDialog = ({ onClose }) => {
  const [invites, setInvites] = useState(null);
  const form = useSchemaForm({
    schema: inviteBatchSchema,
    defaultValues: { role: 'provider', count: '1' },
    write: useCreateInvites(),
    onSaved: ({ items }) => setInvites(items),
  });
  if (invites) return <CodesDialog {...{ invites, onClose }} />;
  return (
    <FormDialog {...{ form, onClose }} title="Invite people" submitLabel="Create codes">
      <Field
        form={form}
        name="role"
        as={Choices}
        label="Role"
        options={optionsOf(ROLES)}
        hint="An admin sees and can change everything, rates and documents included."
      />
      <Field
        form={form}
        name="count"
        label="Number of invites"
        required
        kind="whole"
        hint={`Up to ${MAX_INVITES_AT_ONCE} at once`}
      />
    </FormDialog>
  );
};

export default InviteBatchDialog;
