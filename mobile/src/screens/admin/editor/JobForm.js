// The editor's fields, for a new job or an existing `job`. Children go above the button.
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Disclosure from '../../../components/common/Disclosure';
import Page from '../../../components/common/Page';
import Field from '../../../components/forms/Field';
import Submit from '../../../components/forms/Submit';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSession } from '../../../hooks/useSession';
import ScopeFields from '../jobs/ScopeFields';
import ExtraFields from './ExtraFields';
import { OPTIONAL_FIELDS, usesOptions } from './jobValues';
import PlaceFields from './PlaceFields';
import RepeatFields from './RepeatFields';
import SeatFields, { BLANK_SEAT } from './SeatFields';
import TimeFields from './TimeFields';
import WorkFields from './WorkFields';

const JobForm = ({ form, job, children }) => {
  const { currency } = useSession();
  const seats = useFieldArray({ control: form.control, name: 'extraSeats' });
  const [opened, setOpened] = useState(() => usesOptions(form.getValues()));
  const showsOptions = opened || OPTIONAL_FIELDS.some((name) => form.formState.errors[name]);
  useDiscardGuard(form);

  const addSeat = () => {
    setOpened(true);
    seats.append(BLANK_SEAT);
  };

  return (
    <Page
      width="form"
      footer={
        <>
          {children}
          <Submit form={form} />
        </>
      }
    >
      {job && (job.seriesId || job.team?.size > 1) && (
        <Card>
          <ScopeFields form={form} job={job} />
        </Card>
      )}
      <WorkFields form={form} />
      <PlaceFields form={form} />
      <TimeFields form={form} onAddSeat={job ? undefined : addSeat} />
      <Card title="Rates and notes" emoji="💵">
        <Columns min={130}>
          <Field
            form={form}
            name="billRate"
            label="Bill rate"
            required
            kind="decimal"
            hint={`${currency} an hour`}
          />
          <Field
            form={form}
            name="payRate"
            label="Pay rate"
            required
            kind="decimal"
            hint={`${currency} an hour`}
          />
        </Columns>
        <Field
          form={form}
          name="notes"
          label="Notes"
          multiline
          hint="For the provider who takes the job."
        />
      </Card>
      <Disclosure label="More options" open={showsOptions} onChange={setOpened} />
      {showsOptions && (
        <>
          <ExtraFields form={form} />
          {job?.teamId && (
            <Card>
              <Field form={form} name="seatLabel" label="Seat name" />
            </Card>
          )}
          {!job && <SeatFields form={form} seats={seats} />}
          {!job && <RepeatFields form={form} />}
        </>
      )}
    </Page>
  );
};

export default JobForm;
