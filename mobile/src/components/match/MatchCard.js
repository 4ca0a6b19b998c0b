// A provider on the Match sheet. With `onTick` they can be chosen; children are its buttons.
import { offerProgress } from '../../utils/offerWords';
import { roomFor } from '../../utils/textSize';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Toggle from '../forms/Toggle';
import MatchFacts from './MatchFacts';

const LastOffer = ({ offer }) =>
  offer.withdrawnReason === 'returned' ? (
    <Pill tone="warning" label="Returned this job" />
  ) : (
    !offer.direct && (
      <Pill status={offer.status} label={`Offer ${offerProgress(offer).toLowerCase()}`} />
    )
  );

const MatchCard = ({ match, ticked, onTick, children, ...facts }) => (
  <Card role="group" aria-label={match.name} style={{ gap: 8 }}>
    <Row wrap>
      <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: roomFor(150) }}>
        {onTick ? (
          <Toggle variant="strong" label={match.name} value={ticked} onChange={onTick} />
        ) : (
          <Text variant="strong">{match.name}</Text>
        )}
      </Stack>
      {match.offer && <LastOffer offer={match.offer} />}
      <Pill
        label={match.eligible ? 'Eligible' : 'Not eligible'}
        tone={match.eligible ? 'success' : 'neutral'}
      />
    </Row>
    <MatchFacts match={match} {...facts} />
    <Row wrap>{children}</Row>
  </Card>
);

export default MatchCard;
