// Says how far a job's pin can be trusted, unless it is exact.
import { PRECISION_LABELS } from '#domain/geo/precision.js';
import Notice from '../common/Notice';

const PinNotice = ({ job: { resolvedPlace, locationPrecision } }) =>
  locationPrecision !== 'exact' && (
    <Notice
      tone="warning"
      title="The pin is approximate"
      message={`${PRECISION_LABELS[locationPrecision]}${resolvedPlace ? ` (${resolvedPlace})` : ''}. Go by the address.`}
    />
  );

export default PinNotice;
