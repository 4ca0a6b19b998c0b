// Takes an e-mail address, and on a phone the server's address, and has a code sent.
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { codeRequestSchema } from '#domain/accounts/schemas.js';
import Button from '../../components/common/Button';
import Doorway from '../../components/common/Doorway';
import Field from '../../components/forms/Field';
import Submit from '../../components/forms/Submit';
import { useRequestCode } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { canChooseServer } from '../../services/serverAddress';
import { chooseServer, useSessionStore } from '../../store/sessionStore';

const schema = codeRequestSchema.extend({
  serverUrl: z
    .url({ protocol: /^https?$/, error: 'Enter an address such as https://dispatch.example.org' })
    .transform((address) => new URL(address).origin),
});

const withScheme = (typed) => (typed.includes('://') ? typed.trim() : `https://${typed.trim()}`);

const SignInScreen = ({ navigation }) => {
  const request = useRequestCode();
  const form = useSchemaForm({
    schema,
    defaultValues: { email: '', serverUrl: useSessionStore(({ serverUrl }) => serverUrl) },
    toInput: ({ email, serverUrl }) => ({ email, serverUrl: withScheme(serverUrl) }),
    write: {
      ...request,
      // An unreachable server may only have been mistyped, so the form stays usable.
      offline: false,
      send: async (input) => {
        await chooseServer(input.serverUrl);
        return request.send(input);
      },
    },
    onSaved: ({ delivery }, { email }) => navigation.navigate('Code', { email, delivery }),
  });
  // A phone may close the app, or reload the page, while its owner reads the e-mail.
  const enterCode = form.handleSubmit(async ({ email, serverUrl }) => {
    await chooseServer(serverUrl);
    navigation.navigate('Code', { email });
  });

  return (
    <Doorway
      emoji="🤟"
      title="Interpreter Scheduling"
      message="Sign in with your e-mail address. No password is needed."
    >
      <Field
        form={form}
        name="email"
        label="E-mail address"
        required
        kind="email"
        onSubmit={form.submit}
        style={styles.input}
      />
      {canChooseServer && (
        <Field
          form={form}
          name="serverUrl"
          label="Server address"
          required
          kind="url"
          hint="Your agency gives you this."
          style={styles.input}
        />
      )}
      <Submit form={form} label="Send code" style={styles.button} />
      <Button variant="plain" label="I already have a code" onPress={enterCode} />
    </Doorway>
  );
};

const styles = StyleSheet.create({ input: { minHeight: 64 }, button: { minHeight: 72 } });

export default SignInScreen;
