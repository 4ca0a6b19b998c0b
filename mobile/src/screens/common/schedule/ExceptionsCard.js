// Days off and other dated changes to the usual week.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { comingExceptions, describeBlock } from '#domain/availability/blocks.js';
import { localDate } from '#domain/time/calendar.js';
import { formatDate, formatDay } from '#domain/time/format.js';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useAvailabilityEdit } from '../../../hooks/useAvailability';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { roomFor } from '../../../utils/textSize';
import { BlockDialog } from './BlockDialogs';
import DaysOffDialog from './DaysOffDialog';

const Exception = ({ providerId, entry, today, onEdit }) => {
  const remove = useAvailabilityEdit(providerId, 'remove', 'Removed');
  const format = entry.lastDate.slice(0, 4) === today.slice(0, 4) ? formatDay : formatDate;
  const isRun = entry.ids.length > 1;
  const when = isRun ? `${format(entry.date)} – ${format(entry.lastDate)}` : format(entry.date);
  const what = isRun ? `${countOf(entry.ids.length, 'day')} off` : describeBlock(entry);
  return (
    <Row wrap gap="xs">
      <Stack gap="xs" style={styles.words}>
        <Text variant="strong">{when}</Text>
        <Text variant="small" muted tone={entry.kind === 'available' ? 'success' : undefined}>
          {entry.kind === 'available' ? `Available ${what.toLowerCase()}` : what}
        </Text>
      </Stack>
      {!isRun && (
        <Button
          variant="plain"
          label="Change"
          aria-label={`Change ${when}, ${what}`}
          onPress={onEdit}
        />
      )}
      <Button
        variant="plain"
        tone="danger"
        label="Remove"
        aria-label={`Remove ${when}, ${what}`}
        write={remove}
        onPress={() => remove.run({ ids: entry.ids })}
      />
    </Row>
  );
};

const ExceptionsCard = ({ providerId, blocks }) => {
  const { timeZone } = useSession();
  const now = useNow();
  const today = localDate(now, timeZone);
  const [dialog, setDialog] = useState({});
  const shared = { providerId, onClose: () => setDialog({}) };
  const entries = comingExceptions(blocks, now, timeZone);
  return (
    <Card title="Time off and extra hours" emoji="📆">
      {entries.map((entry) => (
        <Exception
          key={entry.id}
          {...{ providerId, entry, today }}
          onEdit={() => setDialog({ block: entry })}
        />
      ))}
      {!entries.length && <Text muted>Nothing planned, so the usual week applies.</Text>}
      <Row wrap>
        <Button
          small
          grow
          variant="outline"
          label="Add days off"
          onPress={() => setDialog({ daysOff: true })}
        />
        <Button
          small
          grow
          variant="outline"
          label="Change one date"
          onPress={() => setDialog({ block: { date: today } })}
        />
      </Row>
      {dialog.daysOff && <DaysOffDialog {...shared} today={today} />}
      {dialog.block && <BlockDialog {...shared} block={dialog.block} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: roomFor(130) },
});

export default ExceptionsCard;
