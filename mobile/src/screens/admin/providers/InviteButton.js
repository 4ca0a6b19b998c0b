// Creates a provider's invite code, and shows it.
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { formatInstant } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Dialog from '../../../components/common/Dialog';
import Text from '../../../components/common/Text';
import { useInviteProvider } from '../../../hooks/useProviders';
import { useSession } from '../../../hooks/useSession';
import { useSessionStore } from '../../../store/sessionStore';

const InviteDialog = ({ invite: { code, expiresAt }, onClose }) => {
  const { agency, timeZone } = useSession();
  const { serverUrl } = useSessionStore();
  const [copied, setCopied] = useState(false);
  const invitation = `Join ${agency.name}: sign in at ${serverUrl}, choose "Join agency" and enter ${code}`;
  return (
    <Dialog
      title="Invite code"
      onClose={onClose}
      footer={
        <Button
          label={copied ? 'Copied' : 'Copy the invitation'}
          onPress={async () => setCopied(await setStringAsync(invitation))}
        />
      }
    >
      <Text variant="hero" center selectable style={{ letterSpacing: 3 }}>
        {code}
      </Text>
      <Text>
        The provider signs in, chooses “Join agency” and enters this code. It works once, until{' '}
        {formatInstant(expiresAt, timeZone)}.
      </Text>
    </Dialog>
  );
};

const InviteButton = ({ label = 'Invite', ...props }) => {
  const write = useInviteProvider();
  const [invite, setInvite] = useState();
  return (
    <>
      <Button
        label={label}
        write={write}
        onPress={async () => setInvite(await write.run())}
        {...props}
      />
      {invite && <InviteDialog invite={invite} onClose={() => setInvite()} />}
    </>
  );
};

export default InviteButton;
