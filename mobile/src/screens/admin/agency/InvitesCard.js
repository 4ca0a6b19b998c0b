// The open invites, with a way to make more and to revoke them.
import { useState } from 'react';
import { formatInstant } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Loaded from '../../../components/common/Loaded';
import Row from '../../../components/common/Row';
import ShowMore from '../../../components/common/ShowMore';
import Text from '../../../components/common/Text';
import { useInvites, useRevokeInvite } from '../../../hooks/useAgency';
import { useSession } from '../../../hooks/useSession';
import { copyText } from '../../../services/clipboard';
import { labelOf } from '../../../utils/options';
import InviteBatchDialog from './InviteBatchDialog';

const InviteRow = ({ invite: { code, role, expiresAt, email } }) => {
  const { timeZone } = useSession();
  const write = useRevokeInvite(code);
  const button = (label) => ({ label, variant: 'plain', 'aria-label': `${label} ${code}` });
  return (
    <ListRow
      flat
      title={code}
      lines={[email, `${labelOf(role)} · until ${formatInstant(expiresAt, timeZone)}`]}
      aside={
        <Row gap="xs">
          <Button {...button('Copy')} small onPress={() => copyText(code, 'Code')} />
          <Button {...button('Revoke')} small tone="danger" write={write} onPress={write.run} />
        </Row>
      }
    />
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
      <ShowMore list={invites} />
      {inviting && <InviteBatchDialog onClose={() => setInviting(false)} />}
    </Card>
  );
};

export default InvitesCard;
