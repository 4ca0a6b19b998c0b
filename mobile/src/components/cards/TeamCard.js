// The seats of a team job. With `onOpen`, each other seat can be opened.
import { seatOf, teamFill } from '../../utils/jobWords';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import Text from '../common/Text';

const TeamCard = ({ job: { team, seat: ownSeat }, onOpen }) =>
  team?.size > 1 && (
    <Card title="Team" emoji="👥" aside={<Text muted>{teamFill(team)}</Text>}>
      {team.seats.map((seat) => (
        <ListRow
          key={seat.seat}
          flat
          title={seat.seat === ownSeat ? `${seatOf(seat)} (this one)` : seatOf(seat)}
          lines={[seat.providerName ?? 'Unfilled']}
          aside={seat.status && <Pill status={seat.status} />}
          {...(onOpen && seat.seat !== ownSeat && { onPress: () => onOpen(seat.id) })}
        />
      ))}
    </Card>
  );

export default TeamCard;
