// The forms for hours: new ones on several weekdays, and one block, weekly or dated.
import { ALL_DAY } from '#domain/availability/blocks.js';
import {
  availabilityBlockSchema,
  datedBlockSchema,
  weeklyHoursSchema,
} from '#domain/availability/schemas.js';
import { WEEKDAY_NAMES } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import WhenBox from '../../../components/forms/WhenBox';
import { useAvailabilityEdit, useSaveBlock } from '../../../hooks/useAvailability';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { optionsFrom, WEEKDAY_OPTIONS } from '../../../utils/options';
import HoursFields from './HoursFields';

const KINDS = optionsFrom({ available: 'Available', unavailable: 'Off' });
const OFFICE_HOURS = { kind: 'available', startTime: '09:00', endTime: '17:00' };

const BlockFields = ({ form, children }) => {
  const setAllDay = () =>
    Object.entries(ALL_DAY).forEach(([name, time]) =>
      form.setValue(name, time, { shouldDirty: true }),
    );
  return (
    <>
      <Field form={form} name="kind" as={Choices} label="Status" options={KINDS} />
      <HoursFields form={form} />
      <Row spread wrap>
        <Button small variant="outline" label="All day" onPress={setAllDay} />
        {children}
      </Row>
    </>
  );
};

export const WeeklyHoursDialog = ({ providerId, weekdays, onClose }) => {
  const form = useSchemaForm({
    schema: weeklyHoursSchema,
    defaultValues: { ...OFFICE_HOURS, weekdays },
    write: useAvailabilityEdit(providerId, 'weekly', 'Hours added'),
    onSaved: onClose,
  });
  return (
    <FormDialog {...{ form, onClose }} title="Add weekly hours">
      <Field
        form={form}
        name="weekdays"
        as={Choices}
        multiple
        required
        label="Days"
        options={WEEKDAY_OPTIONS}
      />
      <BlockFields form={form} />
    </FormDialog>
  );
};

/** `block` has a weekday or a date; without an `id` it is a new one. */
export const BlockDialog = ({ providerId, block, onClose }) => {
  const remove = useAvailabilityEdit(providerId, 'remove', 'Removed');
  const form = useSchemaForm({
    schema: block.date ? datedBlockSchema : availabilityBlockSchema,
    defaultValues: { ...OFFICE_HOURS, ...block },
    write: useSaveBlock(providerId, block.id),
    onSaved: onClose,
  });
  return (
    <FormDialog
      {...{ form, onClose }}
      title={block.date ? 'Change one date' : `Every ${WEEKDAY_NAMES[block.weekday]}`}
    >
      {Boolean(block.date) && <Field form={form} name="date" as={WhenBox} label="Date" required />}
      <BlockFields form={form}>
        {!block.date && (
          <Button
            small
            variant="outline"
            tone="danger"
            label="Remove"
            write={remove}
            onPress={async () => (await remove.run({ ids: [block.id] })) && onClose()}
          />
        )}
      </BlockFields>
    </FormDialog>
  );
};
