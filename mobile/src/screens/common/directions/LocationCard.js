// On a job's detail: where it is, and how far away.
import { isOnSite } from '#domain/assignments/kinds.js';
import { compassWord, formatMeters } from '#domain/geo/distance.js';
import { directRoute } from '#domain/geo/routes.js';
import { formatDuration } from '#domain/time/format.js';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import Destination from '../../../components/maps/Destination';
import SiteMap from '../../../components/maps/SiteMap';
import { useMapTiles } from '../../../hooks/useMapTiles';
import { usePosition } from '../../../hooks/usePosition';
import { useSession } from '../../../hooks/useSession';
import AddressButtons from './AddressButtons';

const Place = ({ job, position, home }) => {
  const origin = position ?? home;
  const route = origin && directRoute(origin, job);
  return (
    <Card title="Location" emoji="📍">
      <SiteMap
        site={job}
        route={position && route}
        position={position}
        tiles={useMapTiles()}
        height={200}
      />
      <Destination job={job}>
        {route && (
          <Text>
            {formatMeters(route.distanceMeters)} {compassWord(origin, job)} of{' '}
            {position ? 'you' : 'your home'}, about {formatDuration(route.durationSeconds / 60)} by
            car
          </Text>
        )}
      </Destination>
      <AddressButtons job={job} />
    </Card>
  );
};

const PlaceForProvider = ({ job }) => (
  <Place job={job} position={usePosition().position} home={useSession().profile?.home} />
);

const LocationCard = ({ job }) => {
  const { isAdmin } = useSession();
  if (!isOnSite(job)) return null;
  return isAdmin ? <Place job={job} /> : <PlaceForProvider job={job} />;
};

export default LocationCard;
