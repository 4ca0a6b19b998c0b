// Which fields of an assignment each person may see. A field not listed here never leaves the server.
import { pick } from '../records.js';
import { isOfferOpen } from './offers.js';
import { isHeldBy } from './states.js';

const STUB = ['id', 'reference', 'start', 'end', 'status'];

const OFFER = [
  ...STUB,
  'agencyId',
  'title',
  'clientName',
  'serviceType',
  'languagePair',
  'languages',
  'mode',
  'address',
  'lat',
  'lng',
  'locationPrecision',
  'dueOn',
  'urgent',
  'payRate',
  'version',
  'teamId',
  'seat',
  'seatLabel',
  'seriesId',
];

const CANCELLED = [
  ...OFFER,
  'providerId',
  'cancelledAt',
  'cancellationBillable',
  'billingTerms',
  'invoiced',
];

const HOLDER = [
  ...CANCELLED,
  'consumerName',
  'clientReference',
  'resolvedPlace',
  'state',
  'arrivalNotes',
  'joinLink',
  'notes',
  'requiredCredentialType',
  'requiredCredentials',
  'acceptedAt',
  'checkInAt',
  'checkOutAt',
  'noShow',
  'duringTimeOff',
  'awaitingAcknowledgement',
  'correctionRequest',
  'editCount',
];

const ADMIN = [
  ...HOLDER,
  'clientId',
  'billRate',
  'privateNotes',
  'atRiskReason',
  'unfilledReason',
  'autoOffer',
  'cancelledBy',
  'cancelReason',
  'createdAt',
];

export const adminView = (job) => ({ ...pick(job, ADMIN), view: 'full' });

/** `offer` is the provider's latest offer of this job. */
export const providerView = (job, providerId, offer, now) => {
  if (isHeldBy(job, providerId)) {
    return { ...pick(job, HOLDER), atRiskReason: job.atRiskProviderReason, view: 'full' };
  }
  if (job.providerId === providerId) return { ...pick(job, CANCELLED), view: 'summary' };
  if (offer && isOfferOpen(offer, now)) return { ...pick(job, OFFER), view: 'summary' };
  return { ...pick(job, STUB), view: 'stub' };
};
