// Adds a credential (`type` fills that in), edits `id`, or renews `renews`.
import { useLayoutEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { CREDENTIAL_FIELDS, credentialSchemaFor } from '#domain/credentials/schemas.js';
import { fieldProblem } from '#domain/problems.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import Field from '../../../components/forms/Field';
import Select from '../../../components/forms/Select';
import Submit from '../../../components/forms/Submit';
import SuggestBox from '../../../components/forms/SuggestBox';
import WhenBox from '../../../components/forms/WhenBox';
import { useCredential, useSaveCredential } from '../../../hooks/useCredentials';
import { useCatalogue } from '../../../hooks/useCredentialTypes';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import { useCredentialSuggestions } from '../../../hooks/useSuggestions';
import { toast } from '../../../services/toast';
import { STATE_OPTIONS } from '../../../utils/credentialLook';
import { languageOptions } from '../../../utils/options';
import TypeDialog from '../../common/credentials/TypeDialog';
import DocumentField from '../../common/documents/DocumentField';

const valuesOf = (start) => ({
  ...Object.fromEntries(CREDENTIAL_FIELDS.map((name) => [name, start[name] ?? ''])),
  document: null,
});

const CredentialForm = ({ navigation, type, existing, renewed }) => {
  const { agency } = useSession();
  const catalogue = useCatalogue();
  const [browsing, setBrowsing] = useState(false);
  const start = existing ?? (renewed ? { ...renewed, issuedOn: '', expiresOn: '' } : { type });
  // A language or state is asked for where the type needs one, or the record already has one.
  const asksFor = (typed) => ({
    language: Boolean(catalogue.find(typed)?.perLanguage || start.language),
    state: Boolean(catalogue.find(typed)?.perState || start.state),
  });

  const form = useSchemaForm({
    schema: credentialSchemaFor(catalogue).safeExtend({ document: z.any() }),
    defaultValues: valuesOf(start),
    write: useSaveCredential({ existing, renewsId: renewed?.id }),
    toInput: (values) => {
      // Left blank, it would claim never to expire.
      if (renewed?.expiresOn && !values.expiresOn)
        throw fieldProblem({ expiresOn: 'Give the new expiry date' });
      const asks = asksFor(values.type);
      return {
        ...values,
        language: asks.language ? values.language : '',
        state: asks.state ? values.state : '',
      };
    },
    fieldOf: (name) => (name === 'file' ? 'document' : name),
    onSaved: ({ status }) => {
      toast(status === 'pending' ? 'Sent to your agency for review' : 'Nothing was changed');
      if (navigation.canGoBack()) navigation.goBack();
      else navigation.replace('Credentials');
    },
  });
  useDiscardGuard(form);
  const typed = useWatch({ control: form.control, name: 'type' });
  const [asks, known] = [asksFor(typed), catalogue.find(typed)];

  return (
    <Page width="form" footer={<Submit form={form} label="Send for review" />}>
      {existing?.rejectReason && (
        <Notice tone="danger" title="Your agency says" message={existing.rejectReason} />
      )}
      {existing?.status === 'verified' && (
        <Notice
          tone="warning"
          message="After a change it stops counting until it is verified again. For a new term, renew it instead."
        >
          <Button
            small
            variant="outline"
            label="Renew instead"
            onPress={() => navigation.replace('CredentialEditor', { renews: existing.id })}
          />
        </Notice>
      )}
      {renewed?.status === 'verified' && (
        <Notice message="The one that you hold keeps counting until its last day." />
      )}
      <Card>
        <Field
          form={form}
          name="type"
          as={SuggestBox}
          whenEmpty={false}
          placeholder="Such as RID NIC or TB test"
          label="Type"
          required
          suggestions={useCredentialSuggestions()}
          hint={known && known.name !== typed ? `Counts as ${known.name}` : undefined}
        />
        {!known && (
          <Button variant="plain" label="Choose from the list" onPress={() => setBrowsing(true)} />
        )}
        {browsing && (
          <TypeDialog
            title="Credential types"
            onChoose={(name) =>
              form.setValue('type', name, {
                shouldDirty: true,
                shouldValidate: form.formState.isSubmitted,
              })
            }
            onClose={() => setBrowsing(false)}
          />
        )}
        {asks.language && (
          <Field
            form={form}
            name="language"
            as={Select}
            label="Language"
            required={known?.perLanguage}
            any={known?.perLanguage ? undefined : 'Any language'}
            options={languageOptions(agency)}
          />
        )}
        {asks.state && (
          <Field
            form={form}
            name="state"
            as={Select}
            label="State"
            required={known?.perState}
            any={known?.perState ? undefined : 'Any state'}
            options={STATE_OPTIONS}
          />
        )}
        <Field form={form} name="number" label="Number" required autoCorrect={false} />
        <Field form={form} name="issuer" label="Issuer" required />
        <Columns min={150} gap="sm">
          <Field form={form} name="issuedOn" as={WhenBox} label="Issue date" />
          <Field
            form={form}
            name="expiresOn"
            as={WhenBox}
            label="Expiry date"
            required={Boolean(renewed?.expiresOn)}
            hint="Its last valid day"
          />
        </Columns>
        <Field form={form} name="document" as={DocumentField} stored={existing?.file} />
      </Card>
    </Page>
  );
};

const FromRecord = ({ navigation, id, renews }) => (
  <Loaded query={useCredential(id ?? renews)}>
    {(credential) => (
      <CredentialForm
        navigation={navigation}
        {...(id ? { existing: credential } : { renewed: credential })}
      />
    )}
  </Loaded>
);

const CredentialEditorScreen = ({ navigation, route }) => {
  const { id, renews, type } = route.params ?? {};
  const verb = (id && 'Edit') || (renews && 'Renew') || 'Add';
  useLayoutEffect(() => navigation.setOptions({ title: `${verb} credential` }), [navigation, verb]);
  return id || renews ? (
    <FromRecord key={verb + (id ?? renews)} {...{ navigation, id, renews }} />
  ) : (
    <CredentialForm {...{ navigation, type }} />
  );
};

export default CredentialEditorScreen;
