// Asks why a credential is rejected, or revoked if it was verified.
import { useState } from 'react';
import { rejectSchema } from '#domain/credentials/schemas.js';
import Text from '../../../components/common/Text';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import SuggestBox from '../../../components/forms/SuggestBox';
import { useReject } from '../../../hooks/useCredentials';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const suggest = (...reasons) => reasons.map((label) => ({ label }));
const WORDING = {
  reject: {
    verb: 'Reject',
    effect: 'They will see the reason, and can send it again.',
    reasons: suggest(
      'The document cannot be read',
      'The details do not match the document',
      'The document is missing',
    ),
  },
  revoke: {
    verb: 'Revoke',
    effect:
      'It stops counting at once. Their booked jobs that need it are flagged at risk, and such offers are withdrawn.',
    reasons: suggest('The issuer has withdrawn it', 'It was verified by mistake'),
  },
};

const RejectDialog = ({ credential, method, onClose, onDone }) => {
  // The verdict is about what was on screen when the dialog opened.
  const [seen] = useState(credential);
  const { verb, effect, reasons } = WORDING[seen.verifiedAt ? 'revoke' : 'reject'];
  const form = useSchemaForm({
    schema: rejectSchema,
    defaultValues: { reason: '', method },
    write: useReject(seen),
    onSaved: () => {
      onClose();
      onDone?.();
    },
  });
  return (
    <FormDialog
      {...{ form, onClose }}
      tone="danger"
      title={`${verb} ${seen.typeName} of ${seen.providerName}`}
      submitLabel={verb}
    >
      <Text>{effect}</Text>
      <Field
        form={form}
        name="reason"
        as={SuggestBox}
        label="Reason"
        required
        multiline
        suggestions={reasons}
      />
    </FormDialog>
  );
};

export default RejectDialog;
