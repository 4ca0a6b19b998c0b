// One provider on a preferred or do-not-send list.
import { LIST_LABELS } from '#domain/clients/schemas.js';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import { useTakeOffList } from '../../../hooks/useClients';
import { confirm } from '../../../store/questionStore';

const ListEntryRow = ({ entry, title, flat }) => {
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
    <ListRow
      {...{ title, flat }}
      lines={[entry.note]}
      aside={
        <Row gap="xs">
          <Pill label={LIST_LABELS[entry.list]} tone={bars ? 'danger' : 'success'} />
          <Button
            small
            variant="plain"
            tone="danger"
            label="Remove"
            aria-label={`Remove ${title}`}
            write={write}
            onPress={remove}
          />
        </Row>
      }
    />
  );
};

export default ListEntryRow;
