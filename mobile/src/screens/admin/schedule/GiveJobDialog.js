// Offers or assigns the selected job to one provider, after what a dispatcher should know first.
import { useState } from 'react';
import { canBeOffered } from '#domain/assignments/offers.js';
import { formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Dialog from '../../../components/common/Dialog';
import Facts from '../../../components/common/Facts';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Spinner from '../../../components/common/Spinner';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { fitIn } from '../../../components/schedule/rowNotes';
import { useJobAction } from '../../../hooks/useAssignments';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';

const whyNoOffer = (job, row, now) => {
  if (!canBeOffered(job, now)) return 'This job has started, so it can only be assigned.';
  return row.jobs.some(({ id }) => id === job.id)
    ? `${row.name} has been offered it already.`
    : null;
};

const GiveJobDialog = ({ job, row, onGiven, onClose }) => {
  const { timeZone } = useSession();
  const noOffer = whyNoOffer(job, row, useNow());
  const [failure, setFailure] = useState(null);
  const offer = useJobAction(job.id, 'offers', {
    success: `Offered to ${row.name}`,
    onSuccess: onGiven,
  });
  const assign = useJobAction(job.id, 'reassign', {
    success: `Assigned to ${row.name}`,
    onSuccess: onGiven,
  });
  const fit = fitIn(row, job);
  const anyway = fit?.availability === 'unavailable' ? ' anyway' : '';

  const buttons = (
    <Stack gap="sm">
      {failure && <Notice alert tone="danger" title={failure.message} message={failure.detail} />}
      <Row wrap>
        <Button
          grow
          variant={noOffer ? 'solid' : 'outline'}
          label={`Assign${anyway}`}
          write={assign}
          onPress={() => assign.send({ providerId: row.id }).catch(setFailure)}
        />
        {!noOffer && (
          <Button
            grow
            label={`Send offer${anyway}`}
            write={offer}
            onPress={() => offer.send({ providerIds: [row.id] }).catch(setFailure)}
          />
        )}
      </Row>
    </Stack>
  );

  return (
    <Dialog
      title={`${job.reference} to ${row.name}`}
      onClose={onClose}
      footer={fit?.eligible && buttons}
    >
      <Facts
        rows={[
          ['Job', job.title],
          ['When', formatSpan(job, timeZone)],
          ['Languages', job.languagePair],
          ['Client', job.clientName],
        ]}
      />
      {!fit && (offer.offline ? <Notice tone="warning" title="You're offline" /> : <Spinner />)}
      {fit?.eligible === false && (
        <Notice
          alert
          tone="danger"
          title={`${row.name} cannot take this job`}
          message={fit.reasons.join('; ')}
        />
      )}
      {fit?.eligible && (
        <>
          {fit.warnings.map((warning) => (
            <Notice key={warning} tone="warning" title={warning} />
          ))}
          {fit.availability === 'unstated' && (
            <Notice message="Their stated hours do not cover this time." />
          )}
          <Text variant="small" muted>
            {noOffer ?? 'An offer waits for their answer. Assigning books them at once.'}
          </Text>
        </>
      )}
    </Dialog>
  );
};

export default GiveJobDialog;
