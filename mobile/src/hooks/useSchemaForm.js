import { useRef, useState } from 'react';
import { set, useForm } from 'react-hook-form';
import { parseFields } from '#domain/fields.js';
import { Problem } from '#domain/problems.js';

const asIs = (value) => value;

/**
 * A form that checks itself with the same `schema` as the server, then sends through `write`.
 *   toInput   turns the form's values into the schema's input; it may throw a fieldProblem
 *   fieldOf   names the form field that shows the error of a schema field
 *   onSaved   gets the reply
 * Draw it with Field and Submit, or FormDialog.
 */
export const useSchemaForm = ({
  schema,
  defaultValues,
  write,
  toInput = asIs,
  fieldOf = asIs,
  onSaved,
}) => {
  const [shownFields] = useState(() => new Set());
  const [failure, setFailure] = useState(null);
  // A second submit can come before `write.busy` is drawn, as when a code is pasted.
  const submitting = useRef(false);

  const fieldErrors = ({ fields = {} }) =>
    Object.entries(fields).map(([name, message]) => [fieldOf(name), { type: 'check', message }]);

  const check = (values) => {
    try {
      return { input: parseFields(schema, toInput(values)) };
    } catch (problem) {
      if (!(problem instanceof Problem)) throw problem;
      return { problem };
    }
  };

  const form = useForm({
    defaultValues,
    resolver: (values) => {
      const { input, problem } = check(values);
      const errors = {};
      for (const [name, error] of fieldErrors(problem ?? {})) set(errors, name, error);
      return { values: input ?? {}, errors };
    },
  });

  // What a field shows is not repeated above the button.
  const explain = (problem) => {
    const errors = fieldErrors(problem);
    const unshown = errors.filter(([name]) => !shownFields.has(name));
    if (!errors.length) setFailure(problem);
    else if (unshown.length)
      setFailure({ message: unshown.map(([, { message }]) => message).join('. ') });
  };

  const save = async (input) => {
    let reply;
    try {
      reply = await write.send(input);
    } catch (problem) {
      fieldErrors(problem).forEach(([name, error], index) =>
        form.setError(name, error, { shouldFocus: index === 0 }),
      );
      return explain(problem);
    }
    form.reset(form.getValues());
    return onSaved?.(reply, input);
  };

  const submit = async () => {
    if (submitting.current || write.busy || write.offline) return;
    submitting.current = true;
    setFailure(null);
    await form
      .handleSubmit(save, () => explain(check(form.getValues()).problem ?? {}))()
      .finally(() => (submitting.current = false));
  };

  return { ...form, submit, write, failure, clearFailure: () => setFailure(null), shownFields };
};
