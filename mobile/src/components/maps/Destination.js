// A job's address, and how far its pin can be trusted.
import { PRECISION_LABELS } from '#domain/geo/precision.js';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import Text from '../common/Text';

const Destination = ({ job: { address, resolvedPlace, locationPrecision }, children }) => (
  <Stack gap="sm">
    <Text variant="strong" selectable>
      {address}
    </Text>
    {children}
    {locationPrecision !== 'exact' && (
      <Notice
        tone="warning"
        title="The pin is approximate"
        message={`${PRECISION_LABELS[locationPrecision]}${resolvedPlace ? ` (${resolvedPlace})` : ''}. Go by the address.`}
      />
    )}
  </Stack>
);

export default Destination;
