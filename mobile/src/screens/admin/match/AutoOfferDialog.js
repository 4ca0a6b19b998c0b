// Starts auto-offer for a job.
import { MAX_PENDING_OFFERS } from '#domain/assignments/offers.js';
import { autoOfferSchema } from '#domain/assignments/schemas.js';
import { formatDuration } from '#domain/time/format.js';
import Text from '../../../components/common/Text';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useJobAction } from '../../../hooks/useAssignments';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const AT_ONCE = Array.from({ length: MAX_PENDING_OFFERS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));
const WAITS = [5, 15, 30, 60, 240, 720].map((value) => ({ value, label: formatDuration(value) }));

const AutoOfferDialog = ({ job, onStarted, onClose }) => {
  const form = useSchemaForm({
    schema: autoOfferSchema,
    defaultValues: autoOfferSchema.parse({}),
    write: useJobAction(job.id, 'auto-offer', {
      success: ({ autoOffer }) => (autoOffer ? 'Auto-offer started' : ''),
    }),
    onSaved: () => {
      onClose();
      onStarted();
    },
  });
  return (
    <FormDialog {...{ form, onClose }} title="Auto-offer" submitLabel="Start auto-offer">
      <Text>
        It offers the job to the best eligible providers, and moves down the list until one accepts.
        You are told if nobody is left.
      </Text>
      <Field form={form} name="atOnce" as={Choices} label="Offers at once" options={AT_ONCE} />
      <Field
        form={form}
        name="waitMinutes"
        as={Choices}
        label="Wait for each answer"
        options={WAITS}
      />
    </FormDialog>
  );
};

export default AutoOfferDialog;
