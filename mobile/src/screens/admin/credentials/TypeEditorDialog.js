// Adds a credential type, or edits or removes `type`.
import { useState } from 'react';
import { credentialTypeSchema } from '#domain/credentials/schemas.js';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import Select from '../../../components/forms/Select';
import Toggle from '../../../components/forms/Toggle';
import { useRemoveType, useSaveType } from '../../../hooks/useCredentialTypes';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const TypeEditorDialog = ({ type, types, onClose }) => {
  const [removing, setRemoving] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const remove = useRemoveType(type.id, onClose);
  const form = useSchemaForm({
    schema: credentialTypeSchema,
    defaultValues: {
      name: '',
      perLanguage: false,
      perState: false,
      countsAs: [],
      ...type,
      aliases: type.aliases?.join('\n') ?? '',
    },
    write: useSaveType(type.id),
    toInput: (values) => ({
      ...values,
      aliases: values.aliases.split('\n').filter((line) => line.trim()),
    }),
    onSaved: onClose,
  });
  const others = types
    .filter(({ id }) => id !== type.id)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormDialog {...{ form, onClose }} title={type.name ?? 'New credential type'}>
      <Field form={form} name="name" label="Name" required />
      <Field form={form} name="aliases" label="Other names" hint="One to a line" multiline />
      <Field
        form={form}
        name="perLanguage"
        as={Toggle}
        label="Issued per language"
        hint="It counts only for jobs in the language that it names"
      />
      <Field
        form={form}
        name="perState"
        as={Toggle}
        label="Issued per state"
        hint="It counts only for jobs in the state that it names"
      />
      <Field
        form={form}
        name="countsAs"
        as={Select}
        multiple
        label="Also counts as"
        placeholder="Nothing else"
        hint="The levels below this one"
        options={others}
      />
      {type.id && !removing && (
        <Button
          variant="plain"
          tone="danger"
          label="Remove type"
          onPress={() => setRemoving(true)}
        />
      )}
      {removing && (
        <Notice alert tone="danger" title={refusal ?? `Remove ${type.name}?`}>
          {!refusal && (
            <Button
              small
              tone="danger"
              label="Remove"
              write={remove}
              onPress={() => remove.send().catch(({ message }) => setRefusal(message))}
            />
          )}
        </Notice>
      )}
    </FormDialog>
  );
};

export default TypeEditorDialog;
