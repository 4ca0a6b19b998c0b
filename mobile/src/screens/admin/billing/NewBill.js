// A client's bill before it is issued: its period, its jobs, and any times that look wrong.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { billPeriodSchema, newBillSchema } from '#domain/billing/schemas.js';
import { isFar } from '#domain/billing/timeFlags.js';
import { totalOf } from '#domain/money/amounts.js';
import { groupBy } from '#domain/records.js';
import { countOf } from '#domain/words.js';
import JobChoice from '../../../components/billing/JobChoice';
import TotalRow from '../../../components/billing/TotalRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import EmptyState from '../../../components/common/EmptyState';
import Notice from '../../../components/common/Notice';
import PagedList from '../../../components/common/PagedList';
import Field from '../../../components/forms/Field';
import Submit from '../../../components/forms/Submit';
import WhenBox from '../../../components/forms/WhenBox';
import { useBillPreview, useCreateBill } from '../../../hooks/useClientBills';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import { confirm } from '../../../store/questionStore';

// Doubtful jobs come first, where they cannot be missed.
const jobsOf = (lines = []) =>
  [...groupBy(lines, 'assignmentId')]
    .map(([id, own]) => ({ id, lines: own, isDoubtful: isFar(own[0].flag) }))
    .sort((a, b) => b.isDoubtful - a.isDoubtful);

const NewBill = ({ clientName, periodStart, periodEnd, onCreated }) => {
  const navigation = useNavigation();
  const { timeZone, currency } = useSession();
  const [leaveOutIds, setLeaveOutIds] = useState([]);
  const form = useSchemaForm({
    schema: newBillSchema,
    defaultValues: { clientName, periodStart, periodEnd, reference: '' },
    toInput: (values) => ({ ...values, leaveOutIds, expectedTotal: total }),
    write: useCreateBill(),
    onSaved: onCreated,
  });
  const { data: period = null, error } = billPeriodSchema.safeParse(
    useWatch({ control: form.control }),
  );
  const preview = useBillPreview(period);
  const jobs = useMemo(() => jobsOf(preview.data?.lines), [preview.data]);
  const included = jobs.filter(({ id }) => !leaveOutIds.includes(id));
  const total = totalOf(included.flatMap(({ lines }) => lines));
  const doubtful = included.filter(({ isDoubtful }) => isDoubtful).length;
  const doubts = `${countOf(doubtful, 'job has', 'jobs have')} times to check`;

  const create = async () => {
    const question = {
      title: doubts,
      message: 'Once a job is billed, its times can be corrected only by voiding the bill.',
      yes: 'Bill anyway',
      tone: 'warning',
    };
    if (!doubtful || (await confirm(question))) form.submit();
  };

  const renderJob = ({ id, lines, isDoubtful }) => (
    <JobChoice
      {...{ lines, timeZone }}
      chosen={!leaveOutIds.includes(id)}
      onChange={(on) =>
        setLeaveOutIds((ids) => (on ? ids.filter((other) => other !== id) : [...ids, id]))
      }
    >
      {isDoubtful && (
        <Button
          small
          variant="outline"
          label="Open the job to correct it"
          onPress={() => navigation.navigate('Assignment', { id })}
        />
      )}
    </JobChoice>
  );

  return (
    <PagedList
      width="form"
      list={period ? preview : { ...preview, data: null }}
      items={jobs}
      renderItem={renderJob}
      header={
        <>
          <Card title={clientName}>
            <Columns min={140}>
              <Field form={form} name="periodStart" as={WhenBox} label="First day" required />
              <Field form={form} name="periodEnd" as={WhenBox} label="Last day" required />
            </Columns>
            <Field form={form} name="reference" label="Purchase order or reference" />
          </Card>
          {doubtful > 0 && (
            <Notice
              tone="danger"
              title={doubts}
              message="Correct the times, or leave the job for a later bill."
            />
          )}
        </>
      }
      empty={
        <EmptyState
          emoji="📅"
          title={error ? error.issues[0].message : 'Nothing unbilled in this period'}
          message="Choose other days."
        />
      }
      footer={
        <>
          <TotalRow
            label={`Total for ${countOf(included.length, 'job')}`}
            {...{ total, currency }}
          />
          <Submit form={form} label="Create bill" disabled={!included.length} onPress={create} />
        </>
      }
    />
  );
};

export const NewBillScreen = ({ route, navigation }) => (
  <NewBill {...route.params} onCreated={({ id }) => navigation.replace('Bill', { id })} />
);

export default NewBill;
