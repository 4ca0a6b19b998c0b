// Cancels a job, recording why and whether it is still billed.
import { useWatch } from 'react-hook-form';
import { cancelSchema } from '#domain/assignments/schemas.js';
import { isLateCancellation } from '#domain/billing/terms.js';
import Text from '../../../components/common/Text';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import Toggle from '../../../components/forms/Toggle';
import { useJobAction } from '../../../hooks/useAssignments';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import ScopeFields from './ScopeFields';

const billingHint = (isLate, withLaterDates) => {
  if (withLaterDates)
    return 'Left as it is, only dates inside the late-cancellation window are charged. A change applies to every date.';
  return isLate
    ? 'It falls inside the late-cancellation window.'
    : 'Tick if the client still pays for it.';
};

const CancelDialog = ({ job, onClose }) => {
  const isLate = isLateCancellation(job, useNow());
  const form = useSchemaForm({
    schema: cancelSchema,
    defaultValues: { reason: '', billable: isLate, dates: 'this', wholeTeam: true },
    // Left alone, each date is judged by its own terms.
    toInput: ({ billable, ...rest }) => ({ ...rest, ...(billable !== isLate && { billable }) }),
    write: useJobAction(job.id, 'cancel', { success: 'Cancelled' }),
    onSaved: onClose,
  });
  const dates = useWatch({ control: form.control, name: 'dates' });
  return (
    <FormDialog
      {...{ form, onClose }}
      title="Cancel this job?"
      submitLabel="Cancel job"
      tone="danger"
    >
      <Text>
        {job.providerName
          ? `${job.providerName} will be told.`
          : 'Any pending offers are withdrawn.'}{' '}
        This cannot be undone.
      </Text>
      <ScopeFields form={form} job={job} />
      <Field
        form={form}
        name="reason"
        label="Reason"
        multiline
        hint="Optional. Providers do not see it."
      />
      <Field
        form={form}
        name="billable"
        as={Toggle}
        label="Billable"
        hint={billingHint(isLate, dates === 'later')}
      />
    </FormDialog>
  );
};

export default CancelDialog;
