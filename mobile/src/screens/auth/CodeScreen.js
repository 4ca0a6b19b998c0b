// Takes the one-time code, and signs in as soon as it is whole.
import { useEffect } from 'react';
import { CODE_LENGTH, CODE_MINUTES } from '#domain/accounts/policy.js';
import { codeCheckSchema } from '#domain/accounts/schemas.js';
import Button from '../../components/common/Button';
import Doorway from '../../components/common/Doorway';
import Notice from '../../components/common/Notice';
import CodeBoxes from '../../components/forms/CodeBoxes';
import Field from '../../components/forms/Field';
import Submit from '../../components/forms/Submit';
import { useCheckCode, useRequestCode } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../services/toast';

const WITHOUT_MAIL = {
  console: "This server has no mail set up, so the code is printed on the server's console.",
  fixed: 'This is a trial server. Use the code that it printed when it started.',
};

const CodeScreen = ({ navigation, route }) => {
  const { email, delivery } = route.params;
  const request = useRequestCode();
  const form = useSchemaForm({
    schema: codeCheckSchema,
    defaultValues: { email, code: '' },
    write: useCheckCode(),
  });
  // Typing over a refused code would send it again at each digit, and use up its tries.
  const { failure, reset } = form;
  useEffect(() => {
    if (failure?.status) reset();
  }, [failure, reset]);

  return (
    <Doorway
      emoji="✉️"
      title="Enter your code"
      message={`The code for ${email} has ${CODE_LENGTH} digits and lasts ${CODE_MINUTES} minutes.`}
    >
      {WITHOUT_MAIL[delivery] && <Notice message={WITHOUT_MAIL[delivery]} />}
      <Field
        form={form}
        name="code"
        as={CodeBoxes}
        label="Code"
        onChange={(code) => code.length === CODE_LENGTH && form.submit()}
      />
      <Submit form={form} label="Sign in" />
      <Button
        variant="plain"
        label="Send a new code"
        write={request}
        onPress={async () => (await request.run({ email })) && toast('A new code is on its way')}
      />
      <Button variant="plain" label="Use another address" onPress={navigation.goBack} />
    </Doorway>
  );
};

export default CodeScreen;
