// The editor's mileage and expense lines. `jobs` are the chosen ones, which a line can name.
import { useState } from 'react';
import { extraLine, referencesOf } from '#domain/billing/lines.js';
import { MAX_EXTRA_LINES } from '#domain/billing/schemas.js';
import { formatSpan } from '#domain/time/format.js';
import LineDetails from '../../../components/billing/LineDetails';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Tag from '../../../components/common/Tag';
import { useSession } from '../../../hooks/useSession';
import ExtraLineDialog from './ExtraLineDialog';

const ExtraLines = ({ value: lines, onChange, jobs }) => {
  const { timeZone } = useSession();
  const [editing, setEditing] = useState(null);
  const references = referencesOf(jobs.flatMap((job) => job.lines));
  const optionOf = ({ id, lines: [{ job, description }] }) => ({
    value: id,
    label: job.reference,
    hint: `${description}, ${formatSpan(job, timeZone)}`,
  });

  const add = (kind, starting) =>
    setEditing({
      index: lines.length,
      line: { kind, assignmentId: jobs.length === 1 ? jobs[0].id : null, ...starting },
    });
  const lastRate = lines.findLast(({ kind }) => kind === 'mileage')?.unitPrice;

  const keep = (line) => {
    onChange(Object.assign([...lines], { [editing.index]: line }));
    setEditing(null);
  };

  return (
    <Card title="Mileage and expenses">
      {lines.map((line, index) => (
        <Stack key={index} gap="xs">
          <LineDetails line={extraLine(line)} reference={references.get(line.assignmentId)} />
          <Row wrap>
            {(line.receipt || line.document) && <Tag emoji="📎" label="Receipt attached" />}
            <Button
              small
              variant="plain"
              label="Edit"
              aria-label={`Edit ${line.description}`}
              onPress={() => setEditing({ index, line })}
            />
            <Button
              small
              variant="plain"
              tone="danger"
              label="Remove"
              aria-label={`Remove ${line.description}`}
              onPress={() => onChange(lines.filter((other) => other !== line))}
            />
          </Row>
        </Stack>
      ))}
      {lines.length < MAX_EXTRA_LINES && (
        <Row wrap>
          <Button
            grow
            variant="outline"
            emoji="🚗"
            label="Add mileage"
            onPress={() => add('mileage', { description: 'Travel', unitPrice: lastRate })}
          />
          <Button
            grow
            variant="outline"
            emoji="🅿️"
            label="Add expense"
            onPress={() => add('expense', { quantity: '1' })}
          />
        </Row>
      )}
      {editing && (
        <ExtraLineDialog
          line={editing.line}
          jobOptions={jobs.map(optionOf)}
          onDone={keep}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
};

export default ExtraLines;
