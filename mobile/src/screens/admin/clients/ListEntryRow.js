// One provider on a preferred or do-not-send list.
import { LIST_LABELS } from '#domain/clients/schemas.js';
import ActionRow from '../../../components/common/ActionRow';
import Button from '../../../components/common/Button';
import Pill from '../../../components/common/Pill';
import { useTakeOffList } from '../../../hooks/useClients';
import { confirm } from '../../../store/questionStore';

const ListEntryRow = ({ entry, title, owner, divided }) => {
  const write = useTakeOffList(entry.id);
  const bars = entry.list === 'do-not-send';
  const remove = async () => {
    const question = {
      title: 'Take them off the do-not-send list?',
      message: `${entry.providerName} can then be sent to ${entry.clientName ?? entry.consumerName} again.`,
      yes: 'Remove',
    };
    if (!bars || (await confirm(question))) write.run();
  };
  return (
    <ActionRow
      {...{ title, divided }}
      lines={[owner && `For ${owner}`, entry.note]}
      tag={<Pill label={LIST_LABELS[entry.list]} tone={bars ? 'danger' : 'success'} />}
    >
      <Button
        small
        variant="plain"
        tone="danger"
        label="Remove"
        aria-label={`Remove ${title}${owner ? ` for ${owner}` : ''}`}
        write={write}
        onPress={remove}
      />
    </ActionRow>
  );
};

export default ListEntryRow;
