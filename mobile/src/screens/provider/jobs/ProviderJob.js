// Assignment detail for a provider: a job they hold, an offer, or what is left of one that they lost.
import { useState } from 'react';
import { isLateReturn, returnSchemaFor } from '#domain/assignments/holding.js';
import { isOfferOpen } from '#domain/assignments/offers.js';
import { allows } from '#domain/assignments/states.js';
import { isFinal } from '#domain/billing/invoiceStates.js';
import JobHeading from '../../../components/cards/JobHeading';
import TeamCard from '../../../components/cards/TeamCard';
import Button from '../../../components/common/Button';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import Row from '../../../components/common/Row';
import { useAssignment } from '../../../hooks/useAssignments';
import { useJobMoney } from '../../../hooks/useClientBills';
import { useNow } from '../../../hooks/useNow';
import { useMarkSeen, useOwnOffers } from '../../../hooks/useOffers';
import { useOnline } from '../../../hooks/useOnline';
import { useSession } from '../../../hooks/useSession';
import { whyLost } from '../../../utils/offerGroups';
import JobFacts from '../../common/jobs/JobFacts';
import JobReasonDialog from '../../common/jobs/JobReasonDialog';
import WorkedTimesDialog from '../../common/jobs/WorkedTimesDialog';
import Slot from '../../common/Slot';
import AcknowledgeNotice from './AcknowledgeNotice';
import CheckButtons from './CheckButtons';
import OfferCard from './OfferCard';

const Held = ({ job, now }) => {
  const { timeZone } = useSession();
  const [dialog, openDialog] = useState(null);
  const close = () => openDialog(null);
  const whenOnline = { offline: !useOnline() };
  const isSettled = isFinal(useJobMoney(job.id).data?.invoice ?? {});
  return (
    <>
      <JobHeading job={job} timeZone={timeZone}>
        {job.atRiskReason && <Notice tone="danger" title="At risk" message={job.atRiskReason} />}
        {job.awaitingAcknowledgement && <AcknowledgeNotice job={job} />}
        {job.correctionRequest && <Notice message="Your time correction is with the agency." />}
        <CheckButtons job={job} />
        <Row wrap>
          <Slot name="jobActions" job={job} />
          {(job.start <= now || job.checkInAt) && !isSettled && (
            <Button
              small
              grow
              variant="outline"
              label="Correct my times"
              write={whenOnline}
              onPress={() => openDialog('times')}
            />
          )}
        </Row>
      </JobHeading>
      <JobFacts job={job} />
      <TeamCard job={job} />
      <Slot name="jobSections" job={job} />
      {allows(job, 'return') && (
        <Button
          variant="outline"
          tone="danger"
          label="Return"
          write={whenOnline}
          onPress={() => openDialog('return')}
        />
      )}
      {dialog === 'times' && <WorkedTimesDialog job={job} onClose={close} />}
      {dialog === 'return' && (
        <JobReasonDialog
          job={job}
          action="return"
          schema={returnSchemaFor(job, now)}
          required={isLateReturn(job, now)}
          title="Return this job?"
          message="The agency is told at once, and will look for someone else."
          submitLabel="Return job"
          success="Returned to the agency"
          onClose={close}
        />
      )}
    </>
  );
};

const Offered = ({ job }) => {
  const listed = useOwnOffers().items.find(({ id }) => id === job.offer.id);
  useMarkSeen([job.offer]);
  return (
    <>
      <OfferCard offers={[{ warnings: [], ...listed, ...job.offer, assignment: job }]} />
      <Row wrap>
        <Slot name="jobActions" job={job} />
      </Row>
      <Slot name="jobSections" job={job} />
    </>
  );
};

const Lost = ({ job }) => {
  const isCancelled = job.status === 'cancelled';
  return (
    <>
      <JobHeading
        job={job}
        timeZone={useSession().timeZone}
        status={isCancelled ? job.status : job.offer.status}
      >
        <Notice
          tone="neutral"
          title={isCancelled ? 'The job was cancelled' : whyLost(job.offer)}
          message={job.cancellationBillable ? 'You can invoice the cancellation.' : ''}
        />
      </JobHeading>
      <Slot name="jobSections" job={job} />
    </>
  );
};

const ProviderJob = ({ id }) => {
  const query = useAssignment(id);
  const now = useNow();
  return (
    <Page width="form" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(job) => {
          if (job.view === 'full') return <Held {...{ job, now }} />;
          return isOfferOpen(job.offer, now) ? <Offered job={job} /> : <Lost job={job} />;
        }}
      </Loaded>
    </Page>
  );
};

export default ProviderJob;
