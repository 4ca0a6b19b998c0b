// The open invites, with a way to make more and to revoke them.
import { useState } from 'react';
import { formatInstant } from '#domain/time/format.js';
import ActionRow from '../../../components/common/ActionRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import ShowMore from '../../../components/common/ShowMore';
import Text from '../../../components/common/Text';
import { useInvites, useRevokeInvite } from '../../../hooks/useAgency';
import { useSession } from '../../../hooks/useSession';
import { copyText } from '../../../services/clipboard';
import { labelOf } from '../../../utils/options';
import Slot from '../../common/Slot';
import InviteBatchDialog from './InviteBatchDialog';

const InviteRow = ({ invite: { code, role, expiresAt, email, profile } }) => {
  const { timeZone } = useSession();
  const write = useRevokeInvite(code);
  const button = (label) => ({ label, variant: 'plain', 'aria-label': `${label} ${code}` });
  return (
    <ActionRow
      title={code}
      lines={[
        email && `For ${profile.name}, ${email}`,
        `${labelOf(role)} · until ${formatInstant(expiresAt, timeZone)}`,
      ]}
    >
      <Button {...button('Copy')} small onPress={() => copyText(code, 'Code')} />
      <Button {...button('Revoke')} small tone="danger" write={write} onPress={write.run} />
    </ActionRow>
  );
};

const InvitesCard = () => {
  const invites = useInvites();
  const [inviting, setInviting] = useState(false);
  return (
    <Card
      title="Open invites"
      emoji="🎟️"
      aside={<Button small label="Invite people" onPress={() => setInviting(true)} />}
    >
      <Loaded query={invites}>
        {() =>
          invites.items.length ? (
            invites.items.map((invite) => <InviteRow key={invite.code} invite={invite} />)
          ) : (
            <Text muted>None. Invite providers or more admins, one code for each person.</Text>
          )
        }
      </Loaded>
      {invites.items.some(({ email }) => email) && <Slot name="listTools" list="invites" />}
      <ShowMore list={invites} />
      {inviting && <InviteBatchDialog onClose={() => setInviting(false)} />}
    </Card>
  );
};

export default InvitesCard;
