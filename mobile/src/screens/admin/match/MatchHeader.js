// The top of the Match sheet: the job, and the ways to offer it without choosing by hand.
import { useState } from 'react';
import { hasStarted, MAX_PENDING_OFFERS } from '#domain/assignments/offers.js';
import { isUnfilled } from '#domain/assignments/states.js';
import JobHeading from '../../../components/cards/JobHeading';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Choices from '../../../components/forms/Choices';
import { useJobAction } from '../../../hooks/useAssignments';
import { useSession } from '../../../hooks/useSession';
import { DATES_OPTIONS } from '../jobs/ScopeFields';
import AutoOfferDialog from './AutoOfferDialog';

const whyNoOffers = (job, now) => {
  if (job.providerName)
    return `${job.providerName} holds this job. Assigning someone else tells them both.`;
  return isUnfilled(job) && hasStarted(job, now)
    ? 'This job has begun, so it cannot be offered. Assign someone directly.'
    : '';
};

const MatchHeader = ({ job, now, offerable, eligibleCount, dates, onDates, onDone }) => {
  const { timeZone } = useSession();
  const [askingAuto, setAskingAuto] = useState(false);
  const offerToBest = useJobAction(job.id, 'offer-to-best', {
    success: 'Offers sent',
    onSuccess: onDone,
  });
  const reason = whyNoOffers(job, now);
  return (
    <JobHeading job={job} timeZone={timeZone}>
      {job.atRiskReason && <Notice tone="danger" title="At risk" message={job.atRiskReason} />}
      {Boolean(reason) && <Notice message={reason} />}
      {offerable && job.seriesId && (
        <Choices label="Offer" options={DATES_OPTIONS} value={dates} onChange={onDates} />
      )}
      {offerable && eligibleCount > 0 && (
        <Row wrap>
          <Button
            grow
            label={`Offer to the top ${MAX_PENDING_OFFERS}`}
            write={offerToBest}
            onPress={() => offerToBest.run({ dates })}
          />
          {!job.autoOffer && dates === 'this' && (
            <Button grow variant="outline" label="Auto-offer" onPress={() => setAskingAuto(true)} />
          )}
        </Row>
      )}
      {askingAuto && (
        <AutoOfferDialog job={job} onStarted={onDone} onClose={() => setAskingAuto(false)} />
      )}
    </JobHeading>
  );
};

export default MatchHeader;
