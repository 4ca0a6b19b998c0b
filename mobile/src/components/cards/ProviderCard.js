// A provider in a list.
import { languageName } from '#domain/languages/languages.js';
import { labelOf } from '../../utils/options';
import { toneOfStatus } from '../../utils/theme';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Tag from '../common/Tag';

export const languagesOfProvider = ({ languages }, agency) =>
  languages.map((code) => languageName(code, agency)).join(', ');

export const servicesOfProvider = ({ serviceTypes }) => serviceTypes.map(labelOf).join(', ');

export const ProviderStanding = ({ provider: { active, profileComplete, isStaff } }) => {
  if (!active) return <Pill label="Deactivated" tone="neutral" />;
  if (!profileComplete) return <Pill label="Setting up" tone="warning" />;
  return isStaff && <Pill label="Staff" tone="info" />;
};

const ProviderCard = ({ provider, agency, ...props }) => (
  <ListRow
    emoji="👤"
    title={provider.name || provider.email}
    aside={<ProviderStanding provider={provider} />}
    lines={[servicesOfProvider(provider), languagesOfProvider(provider, agency)]}
    {...props}
  >
    <Row wrap gap="xs">
      {Object.entries(provider.credentialCounts).map(([status, count]) => (
        <Tag key={status} label={`${count} ${status}`} tone={toneOfStatus(status)} />
      ))}
    </Row>
  </ListRow>
);

export default ProviderCard;
