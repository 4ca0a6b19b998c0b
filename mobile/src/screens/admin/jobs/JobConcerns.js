// What a dispatcher should know about a job, each with what to do about it.
import { isUnfilled } from '#domain/assignments/states.js';
import { formatDuration, formatInstant, formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import { useJobAction } from '../../../hooks/useAssignments';
import { useSession } from '../../../hooks/useSession';

const JobConcerns = ({ job, openDialog }) => {
  const { timeZone } = useSession();
  const stop = useJobAction(job.id, 'stop-auto-offer', { success: 'Auto-offer stopped' });
  const { correctionRequest: asked, autoOffer } = job;
  return (
    <>
      {job.atRiskReason && <Notice tone="danger" title="At risk" message={job.atRiskReason} />}
      {job.awaitingAcknowledgement && (
        <Notice
          tone="warning"
          message={`${job.providerName} has not acknowledged the latest change.`}
        />
      )}
      {asked && (
        <Notice
          tone="warning"
          title="Time correction requested"
          message={`${formatSpan({ start: asked.checkInAt, end: asked.checkOutAt }, timeZone)}. ${asked.reason}`}
        >
          <Button small label="Review times" onPress={() => openDialog('times')} />
          <Button
            small
            variant="outline"
            tone="danger"
            label="Turn down"
            onPress={() => openDialog('turnDown')}
          />
        </Notice>
      )}
      {autoOffer && isUnfilled(job) && (
        <Notice
          title="Auto-offer is on"
          message={`It asks ${autoOffer.atOnce} at a time, and moves on after ${formatDuration(autoOffer.waitMinutes)}.`}
        >
          <Button small variant="outline" label="Stop auto-offer" write={stop} onPress={stop.run} />
        </Notice>
      )}
      {job.cancelledAt && (
        <Notice
          tone="neutral"
          title={`Cancelled ${formatInstant(job.cancelledAt, timeZone)}`}
          message={[job.cancellationBillable ? 'Billable' : 'Not billable', job.cancelReason]
            .filter(Boolean)
            .join('. ')}
        />
      )}
    </>
  );
};

export default JobConcerns;
