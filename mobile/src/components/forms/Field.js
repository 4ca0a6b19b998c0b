// Binds an input (`as`, a TextBox unless given) to one field of a form from useSchemaForm.
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import TextBox from './TextBox';

const Field = ({ form, name, as: Input = TextBox, onChange, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;
  useEffect(() => {
    shownFields.add(name);
    return () => shownFields.delete(name);
  }, [shownFields, name]);

  const { ref, value, onChange: setValue } = field;
  return (
    <Input
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChange={(next) => {
        setValue(next);
        onChange?.(next, value);
      }}
      {...props}
    />
  );
};

export default Field;
