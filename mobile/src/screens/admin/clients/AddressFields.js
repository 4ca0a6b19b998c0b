// A form's `address`, what it resolved to, and its corrected pin (`lat`, `lng`).
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PRECISION_LABELS } from '#domain/geo/precision.js';
import Columns from '../../../components/common/Columns';
import Disclosure from '../../../components/common/Disclosure';
import Field from '../../../components/forms/Field';
import { useResolvedAddress } from '../../../hooks/useAssignments';
import { useSettled } from '../../../hooks/useSettled';

const describePlace = ({ data, error }, isPinned) => {
  if (isPinned) return PRECISION_LABELS.exact;
  if (data) return `${data.place}. ${PRECISION_LABELS[data.precision]}.`;
  return error?.fields ? 'Not found yet. Add the town and state, or the postcode.' : '';
};

const AddressFields = ({ form, label = 'Address' }) => {
  const [address, lat] = useWatch({ control: form.control, name: ['address', 'lat'] });
  const resolved = useResolvedAddress(useSettled(address.trim()));
  const [showsPin, setShowsPin] = useState(false);
  const { errors, isSubmitted } = form.formState;
  const isPinned = lat !== '';

  const setPin = (...pin) =>
    ['lat', 'lng'].forEach((name, index) =>
      form.setValue(name, pin[index], { shouldDirty: true, shouldValidate: isSubmitted }),
    );
  const splitPastedPair = (typed) => {
    const pair = typed.match(/^\s*(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\s*$/);
    if (pair) setPin(pair[1], pair[2]);
  };
  const degrees = (name) => ({
    form,
    name,
    kind: 'signed',
    placeholder: resolved.data?.[name].toFixed(5),
  });

  return (
    <>
      <Field
        form={form}
        name="address"
        label={label}
        required
        hint={describePlace(resolved, isPinned)}
        onChange={() => isPinned && !showsPin && setPin('', '')}
      />
      <Disclosure label="Correct the pin" open={showsPin} onChange={setShowsPin} />
      {Boolean(showsPin || errors.lat || errors.lng) && (
        <Columns min={130}>
          <Field
            {...degrees('lat')}
            label="Latitude"
            hint="You can paste both from a map."
            onChange={splitPastedPair}
          />
          <Field {...degrees('lng')} label="Longitude" />
        </Columns>
      )}
    </>
  );
};

export default AddressFields;
