// The form that redeems an invite code, for a first agency or a further one.
import { redeemSchema } from '#domain/accounts/schemas.js';
import Field from '../../../components/forms/Field';
import { useJoinAgency } from '../../../hooks/useAccount';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

export const useJoinForm = () =>
  useSchemaForm({ schema: redeemSchema, defaultValues: { code: '' }, write: useJoinAgency() });

export const InviteCodeField = ({ form, hint }) => (
  <Field
    {...{ form, hint }}
    name="code"
    label="Invite code"
    required
    kind="code"
    onSubmit={form.submit}
  />
);
