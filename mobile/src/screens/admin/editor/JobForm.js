// The editor's fields, for a new job or an existing `job`. Children go above the button.
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Disclosure from '../../../components/common/Disclosure';
import Page from '../../../components/common/Page';
import Stack from '../../../components/common/Stack';
import Field from '../../../components/forms/Field';
import Submit from '../../../components/forms/Submit';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useWide } from '../../../utils/useWide';
import RateFields from '../../common/jobs/RateFields';
import ScopeFields from '../jobs/ScopeFields';
import ExtraFields from './ExtraFields';
import { OPTIONAL_FIELDS, usesOptions } from './jobValues';
import PlaceFields from './PlaceFields';
import RepeatFields from './RepeatFields';
import SeatFields, { BLANK_SEAT } from './SeatFields';
import TimeFields from './TimeFields';
import WorkFields from './WorkFields';

// Two fit side by side on a desktop.
const COLUMN = 420;

const JobForm = ({ form, job, children }) => {
  const wide = useWide();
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
      width={wide ? 'page' : 'form'}
      footer={
        <>
          {children}
          <Submit form={form} style={wide && { alignSelf: 'flex-end', minWidth: 240 }} />
        </>
      }
    >
      {job && (job.seriesId || job.team?.size > 1) && (
        <Card>
          <ScopeFields form={form} job={job} />
        </Card>
      )}
      <Columns min={COLUMN}>
        <Stack>
          <WorkFields form={form} />
          <PlaceFields form={form} />
        </Stack>
        <Stack>
          <TimeFields form={form} onAddSeat={job ? undefined : addSeat} />
          <Card title="Rates and notes" emoji="💵">
            <RateFields form={form} />
            <Field
              form={form}
              name="notes"
              label="Notes"
              multiline
              hint="For the provider who takes the job."
            />
          </Card>
        </Stack>
      </Columns>
      <Disclosure label="More options" open={showsOptions} onChange={setOpened} />
      {showsOptions && (
        <Columns min={COLUMN}>
          <ExtraFields form={form} />
          <Stack>
            {job?.teamId && (
              <Card>
                <Field form={form} name="seatLabel" label="Seat name" />
              </Card>
            )}
            {!job && <SeatFields form={form} seats={seats} />}
            {!job && <RepeatFields form={form} />}
          </Stack>
        </Columns>
      )}
    </Page>
  );
};

export default JobForm;
