import { dispatchProblem } from '#domain/assignments/problems.js';

/** Throws the spec's message, on `field`, for an address that cannot be placed. */
export const geocode = async ({ gateways, agency }, address, field = 'address') => {
  const place = await gateways.geocoder.locate(address, agency);
  if (!place)
    throw dispatchProblem('address_must_geocode', { fields: { [field]: 'address must geocode' } });
  return place;
};
