// The agency's admins, and the invites that are still open.
import ActionRow from '../../../components/common/ActionRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import Page from '../../../components/common/Page';
import ShowMore from '../../../components/common/ShowMore';
import { useAdmins, useSetAdminActive } from '../../../hooks/useAgency';
import { useSession } from '../../../hooks/useSession';
import { confirm } from '../../../store/questionStore';
import InvitesCard from './InvitesCard';

const AdminRow = ({ admin: { id, name, email, active }, isLast }) => {
  const isSelf = useSession().user.id === id;
  const write = useSetAdminActive(id);
  const question = {
    title: isSelf ? 'Remove yourself?' : `Remove ${name}?`,
    message: `${isSelf ? 'You' : 'They'} are signed out at once, and open admin invites are revoked.`,
    yes: 'Remove',
  };
  const label = active ? 'Remove' : 'Restore';
  return (
    <ActionRow
      title={isSelf ? `${name} (you)` : name}
      lines={[name !== email && email, !active && 'Removed, and cannot sign in']}
    >
      {!(active && isLast) && (
        <Button
          small
          variant="plain"
          tone={active ? 'danger' : 'info'}
          label={label}
          aria-label={`${label} ${name}`}
          write={write}
          onPress={async () => (!active || (await confirm(question))) && write.run(!active)}
        />
      )}
    </ActionRow>
  );
};

const TeamScreen = () => {
  const admins = useAdmins();
  const isLast = admins.items.filter(({ active }) => active).length === 1;
  return (
    <Page width="form" onRefresh={admins.refetch}>
      <Card title="Admins" emoji="🧑‍💼">
        <Loaded query={admins}>
          {() => admins.items.map((admin) => <AdminRow key={admin.id} {...{ admin, isLast }} />)}
        </Loaded>
        <ShowMore list={admins} />
      </Card>
      <InvitesCard />
    </Page>
  );
};

export default TeamScreen;
