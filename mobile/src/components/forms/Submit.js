// A form's button, under whatever went wrong that no field shows.
import Button from '../common/Button';
import Notice from '../common/Notice';
import Stack from '../common/Stack';

const Submit = ({ form, label = 'Save', ...props }) => (
  <Stack gap="sm">
    {form.failure && (
      <Notice alert tone="danger" title={form.failure.message} message={form.failure.detail} />
    )}
    <Button main label={label} write={form.write} onPress={form.submit} {...props} />
  </Stack>
);

export default Submit;
