// Tells a freelancer of offers that wait at their other agencies.
import { countOf } from '#domain/words.js';
import Notice from '../../../components/common/Notice';
import { useOwnAgencies } from '../../../hooks/useAgency';
import SwitchButton from './SwitchButton';

const OffersElsewhere = () =>
  useOwnAgencies()
    .data?.items.filter(({ current, pendingOffers }) => !current && pendingOffers > 0)
    .map((agency) => (
      <Notice key={agency.id} title={`${countOf(agency.pendingOffers, 'offer')} at ${agency.name}`}>
        <SwitchButton agency={agency} />
      </Notice>
    ));

export default OffersElsewhere;
