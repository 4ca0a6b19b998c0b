// One value for a field in every row. Typed text is sent once it is finished, not at each key.
import { useState } from 'react';
import { labelOf } from '#domain/spreadsheets/columns.js';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Choices from '../../../components/forms/Choices';
import TextBox from '../../../components/forms/TextBox';
import { SERVICE_OPTIONS } from '../../../utils/options';

const FillBox = ({ kind, field, value = '', onChange }) => {
  const [typed, setTyped] = useState(value);
  const label = `${labelOf(kind, field)} for every row`;
  if (field === 'serviceType')
    return <Choices options={SERVICE_OPTIONS} {...{ label, value, onChange }} />;

  const apply = () => typed.trim() !== value && onChange(typed.trim());
  return (
    <Row align="flex-end">
      <Stack grow>
        <TextBox
          label={label}
          kind={field.endsWith('Rate') ? 'decimal' : undefined}
          maxLength={200}
          value={typed}
          onChange={setTyped}
          onSubmit={apply}
          onBlur={apply}
        />
      </Stack>
      <Button variant="outline" label="Apply" aria-label={`Apply ${label}`} onPress={apply} />
    </Row>
  );
};

export default FillBox;
