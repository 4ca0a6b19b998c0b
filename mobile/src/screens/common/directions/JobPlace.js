// Under a job's address: its map, and how far away it is.
import { isOnSite } from '#domain/assignments/kinds.js';
import { compassWord, formatMeters } from '#domain/geo/distance.js';
import { directRoute } from '#domain/geo/routes.js';
import { formatDuration } from '#domain/time/format.js';
import Text from '../../../components/common/Text';
import PinNotice from '../../../components/maps/PinNotice';
import SiteMap from '../../../components/maps/SiteMap';
import { useMapTiles } from '../../../hooks/useMapTiles';
import { usePosition } from '../../../hooks/usePosition';
import { useSession } from '../../../hooks/useSession';
import AddressButtons from './AddressButtons';

const Place = ({ job, position, home }) => {
  const origin = position ?? (home && { ...home, label: 'Home' });
  const route = origin && directRoute(origin, job);
  return (
    <>
      <SiteMap site={job} route={route} position={origin} tiles={useMapTiles()} height={200} />

      {route && (
        <Text>
          {formatMeters(route.distanceMeters)} {compassWord(origin, job)} of{' '}
          {position ? 'you' : 'your home'}, about {formatDuration(route.durationSeconds / 60)} by
          car
        </Text>
      )}
      <PinNotice job={job} />
      <AddressButtons job={job} />
    </>
  );
};

const PlaceForProvider = ({ job }) => (
  <Place job={job} position={usePosition().position} home={useSession().profile?.home} />
);

const JobPlace = ({ job }) => {
  const { isAdmin } = useSession();
  if (!isOnSite(job)) return null;
  return isAdmin ? <Place job={job} /> : <PlaceForProvider job={job} />;
};

export default JobPlace;
