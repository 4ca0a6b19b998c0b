// The billing terms of a `client`, or with none the agency's own.
import { useState } from 'react';
import { agencyTermsSchema, clientTermsSchema } from '#domain/billing/schemas.js';
import { formatDuration } from '#domain/time/format.js';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Facts from '../../../components/common/Facts';
import Loaded from '../../../components/common/Loaded';
import Text from '../../../components/common/Text';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import { useSaveTerms, useTerms } from '../../../hooks/useClientBills';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const TermsDialog = ({ client, terms, onClose }) => {
  const form = useSchemaForm({
    schema: client ? clientTermsSchema : agencyTermsSchema,
    defaultValues: terms,
    write: useSaveTerms(client?.id),
    onSaved: onClose,
  });
  const whenEmpty = client ? 'Empty follows the agency; 0 is none.' : 'Empty is none.';
  return (
    <FormDialog form={form} title="Billing terms" submitLabel="Save terms" onClose={onClose}>
      <Text muted>
        Terms are fixed when a job is accepted, and apply to provider and client alike.
      </Text>
      <Field
        form={form}
        name="minimumMinutes"
        kind="whole"
        label="Minimum duration, in minutes"
        hint={`A shorter job is topped up to this. ${whenEmpty}`}
      />
      <Field
        form={form}
        name="cancellationHours"
        kind="whole"
        label="Late-cancellation window, in hours"
        hint={`A job cancelled with less notice is charged as booked. ${whenEmpty}`}
      />
      <Field form={form} name="address" label="Billing address" multiline />
      {!client && (
        <Field
          form={form}
          name="paymentNote"
          label="How to pay"
          hint="Printed at the foot of client bills."
          multiline
        />
      )}
    </FormDialog>
  );
};

const TermsCard = ({ client }) => {
  const query = useTerms(client?.id);
  const inherited = useTerms().data;
  const [editing, setEditing] = useState(false);

  const describe = (name, inWords) => {
    const own = query.data[name];
    const value = own ?? inherited?.[name];
    return (
      (value ? inWords(value) : 'None') + (client && own === null ? ', as for the agency' : '')
    );
  };

  return (
    <Card
      title="Billing terms"
      emoji="💵"
      aside={
        query.data && (
          <Button
            small
            variant="outline"
            label="Edit"
            aria-label="Edit billing terms"
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(terms) => (
          <>
            <Facts
              rows={[
                ['Minimum', describe('minimumMinutes', formatDuration)],
                [
                  'Late cancellation',
                  describe('cancellationHours', (hours) => `Within ${countOf(hours, 'hour')}`),
                ],
                ['Address', terms.address],
                ['How to pay', terms.paymentNote],
              ]}
            />
            {editing && <TermsDialog {...{ client, terms }} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Card>
  );
};

export default TermsCard;
