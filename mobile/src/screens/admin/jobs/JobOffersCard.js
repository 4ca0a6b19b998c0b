// Who was offered a job, and how each answered.
import { formatInstant } from '#domain/time/format.js';
import ActionRow from '../../../components/common/ActionRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Pill from '../../../components/common/Pill';
import ShowMore from '../../../components/common/ShowMore';
import { useJobAction } from '../../../hooks/useAssignments';
import { useJobOffers } from '../../../hooks/useOffers';
import { useSession } from '../../../hooks/useSession';
import { offerProgress, WITHDRAWAL_REASONS_FOR_ADMINS } from '../../../utils/offerWords';

const OfferRow = ({ offer }) => {
  const { timeZone } = useSession();
  const withdraw = useJobAction(offer.assignmentId, 'withdraw-offer', {
    success: 'Offer withdrawn',
  });
  const isPending = offer.status === 'pending';
  return (
    <ActionRow
      role="group"
      aria-label={`Offer to ${offer.providerName}`}
      title={offer.providerName}
      tag={<Pill status={offer.status} label={offerProgress(offer)} />}
      lines={[
        isPending && `Expires ${formatInstant(offer.expiresAt, timeZone)}`,
        offer.declineReason,
        WITHDRAWAL_REASONS_FOR_ADMINS[offer.withdrawnReason],
      ]}
    >
      {isPending && (
        <Button
          small
          variant="outline"
          tone="neutral"
          label="Withdraw"
          write={withdraw}
          onPress={() => withdraw.run({ providerId: offer.providerId })}
        />
      )}
    </ActionRow>
  );
};

const JobOffersCard = ({ job }) => {
  const offers = useJobOffers(job.id);
  return (
    offers.items.length > 0 && (
      <Card title="Offers" emoji="📨">
        {offers.items.map((offer) => (
          <OfferRow key={offer.id} offer={offer} />
        ))}
        <ShowMore list={offers} />
      </Card>
    )
  );
};

export default JobOffersCard;
