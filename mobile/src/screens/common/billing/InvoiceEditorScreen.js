// Writes a new invoice, or edits the draft `id`. `jobs` is "all", or one job to start with.
// `from` is the invoice that was on screen, to which saving that same invoice goes back.
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { invoiceAllows } from '#domain/billing/invoiceStates.js';
import { extraLine, isExtra } from '#domain/billing/lines.js';
import { EMPTY_INVOICE_MESSAGE, newInvoiceSchema } from '#domain/billing/schemas.js';
import { totalOf } from '#domain/money/amounts.js';
import { fieldProblem } from '#domain/problems.js';
import { groupBy, indexBy } from '#domain/records.js';
import { toMs } from '#domain/time/instants.js';
import { countOf } from '#domain/words.js';
import JobChoice from '../../../components/billing/JobChoice';
import TotalRow from '../../../components/billing/TotalRow';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import Field from '../../../components/forms/Field';
import Toggle from '../../../components/forms/Toggle';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useBillableJobs, useInvoice } from '../../../hooks/useInvoices';
import { useSaveInvoice } from '../../../hooks/useSaveInvoice';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import ExtraLines from './ExtraLines';

const JOBS_AT_A_TIME = 25;

const jobsOn = (draft) =>
  [...groupBy(draft?.lines.filter((line) => !isExtra(line)) ?? [], 'assignmentId')].map(
    ([id, lines]) => ({ id, lines }),
  );

const startOf = ({ lines }) => lines[0].job.start;

const choicesOf = (draft, billable) =>
  [...indexBy([...billable, ...jobsOn(draft)], 'id').values()].sort(
    (a, b) => toMs(startOf(a)) - toMs(startOf(b)),
  );

const Editor = ({ draft, billable, providerId, jobs: wanted, saver, onSaved }) => {
  const { timeZone, currency } = useSession();
  const [intent, setIntent] = useState(null);
  const [shown, setShown] = useState(JOBS_AT_A_TIME);
  const choices = useMemo(() => choicesOf(draft, billable), [draft, billable]);
  const firstChosen = draft
    ? jobsOn(draft)
    : choices.filter(({ id }) => [id, 'all'].includes(wanted));

  const form = useSchemaForm({
    schema: newInvoiceSchema,
    defaultValues: {
      assignmentIds: firstChosen.map(({ id }) => id),
      lines: draft?.lines.filter(isExtra) ?? [],
      note: draft?.note ?? '',
      andSubmit: false,
    },
    // A job that was invoiced elsewhere meanwhile has left the screen, and so the invoice.
    toInput: (values) => {
      if (!chosen.length && !values.lines.length)
        throw fieldProblem({ jobs: EMPTY_INVOICE_MESSAGE });
      return { ...values, providerId, assignmentIds: chosen.map(({ id }) => id) };
    },
    write: {
      ...saver,
      send: (input) =>
        saver.send(input, {
          files: extras.map((line) => line.document),
          andSubmit: form.getValues('andSubmit'),
        }),
    },
    onSaved,
  });
  useDiscardGuard(form);
  const [assignmentIds, extras] = useWatch({
    control: form.control,
    name: ['assignmentIds', 'lines'],
  });
  const chosen = choices.filter(({ id }) => assignmentIds.includes(id));
  const choose = (jobs) =>
    form.setValue(
      'assignmentIds',
      jobs.map(({ id }) => id),
      { shouldDirty: true },
    );
  const total = totalOf([...chosen.flatMap(({ lines }) => lines), ...extras.map(extraLine)]);

  const saveButton = (label, andSubmit, variant) => (
    <Button
      grow
      main
      {...{ label, variant }}
      write={saver}
      busy={saver.busy && intent === label}
      onPress={() => {
        if (saver.busy) return;
        setIntent(label);
        form.setValue('andSubmit', andSubmit);
        form.submit();
      }}
    />
  );

  return (
    <Page
      width="form"
      footer={
        <>
          {form.failure && (
            <Notice
              alert
              tone="danger"
              title={form.failure.message}
              message={form.failure.detail}
            />
          )}
          <TotalRow
            label={`Total with ${countOf(chosen.length, 'job')}`}
            {...{ total, currency }}
          />
          <Row wrap>
            {saveButton('Save draft', false, 'outline')}
            {saveButton('Submit', true, 'solid')}
          </Row>
        </>
      }
    >
      <Text variant="heading" heading={2}>
        {draft ? `Jobs on ${draft.number}` : 'Choose finished jobs'}
      </Text>
      {!choices.length && <Text muted>No finished jobs are waiting to be invoiced.</Text>}
      {choices.length > 1 && (
        <Toggle
          variant="label"
          label={`Include all ${choices.length} jobs`}
          value={chosen.length === choices.length}
          onChange={(on) => choose(on ? choices : [])}
        />
      )}
      {choices.slice(0, shown).map((job) => (
        <JobChoice
          key={job.id}
          lines={job.lines}
          timeZone={timeZone}
          chosen={chosen.includes(job)}
          onChange={(on) => choose(on ? [...chosen, job] : chosen.filter((other) => other !== job))}
        />
      ))}
      {choices.length > shown && (
        <Button
          variant="plain"
          label={`Show more (${choices.length - shown} left)`}
          onPress={() => setShown(shown + JOBS_AT_A_TIME)}
        />
      )}
      <Field form={form} name="lines" as={ExtraLines} jobs={chosen} />
      <Field
        form={form}
        name="note"
        label="Note"
        hint="Printed on the invoice, such as your address or how to pay you."
        multiline
      />
    </Page>
  );
};

const InvoiceEditorScreen = ({ route: { params = {} }, navigation }) => {
  const saver = useSaveInvoice(params.id);
  const query = useInvoice(saver.id);
  const draft = query.data;
  const providerId = useSession().isAdmin ? (params.providerId ?? draft?.providerId) : undefined;
  const billable = useBillableJobs(providerId);
  const onSaved = ({ id }) =>
    params.from === id ? navigation.goBack() : navigation.replace('Invoice', { id });

  if (params.id && (!draft || query.error?.status === 404)) return <Loaded query={query} />;
  if (draft && !invoiceAllows(draft, 'edit') && !saver.busy)
    return (
      <EmptyState
        emoji="🔒"
        title={`${draft.number} is ${draft.status}`}
        message="Only a draft can be edited."
      />
    );
  return (
    <Loaded query={billable}>
      {() => (
        <Editor
          {...{ draft, providerId, saver, onSaved }}
          billable={billable.items}
          jobs={params.jobs}
        />
      )}
    </Loaded>
  );
};

export default InvoiceEditorScreen;
