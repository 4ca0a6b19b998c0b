// The route as it is being followed: the next turn, the time of arrival, the map and the steps to come.
import { formatMeters } from '#domain/geo/distance.js';
import { arrivalOutlook } from '#domain/geo/progress.js';
import { formatDuration, formatInstant, formatTime } from '#domain/time/format.js';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import NextTurn, { arrowOf } from '../../../components/maps/NextTurn';
import SiteMap from '../../../components/maps/SiteMap';
import { useMapTiles } from '../../../hooks/useMapTiles';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { useWide } from '../../../utils/useWide';

const Outlook = ({ job, route, progress }) => {
  const { timeZone } = useSession();
  const { arrival, late, words } = arrivalOutlook(progress.secondsLeft, job.start, useNow());
  return (
    <Stack gap="xs">
      <Row spread wrap>
        <Text variant="title">
          {formatMeters(progress.metersLeft)} ·{' '}
          {formatDuration(Math.ceil(progress.secondsLeft / 60))}
        </Text>
        {route.approximate && <Pill label="Approximate" tone="warning" />}
      </Row>
      <Text variant="strong" tone={late ? 'danger' : 'success'}>
        ETA {formatTime(arrival, timeZone)}
        {words && `, ${words}`}
      </Text>
      <Text variant="small" muted>
        The job starts {formatInstant(job.start, timeZone)}
      </Text>
    </Stack>
  );
};

export const StepsAhead = ({ route, progress }) => {
  const steps = route.steps.slice(progress.stepIndex + 1);
  if (route.approximate || !steps.length) return null;
  return (
    <Card title="Steps ahead">
      {steps.map((step, index) => (
        <ListRow
          flat
          key={progress.stepIndex + index}
          emoji={arrowOf(step)}
          title={step.instruction}
          lines={[step.distanceMeters > 0 && formatMeters(step.distanceMeters)]}
        />
      ))}
      <Text variant="small" muted>
        Roads © OpenStreetMap contributors
      </Text>
    </Card>
  );
};

const Guidance = ({ job, position, route, progress, offRoute, unanswered }) => {
  const [current, next] = route.steps.slice(progress.stepIndex);
  // Dropping the steps that are done lets the sketch close in on the job.
  const rest = { ...route, polyline: route.polyline.slice(next ? current.startIndex : -2) };
  return (
    <>
      {offRoute ? (
        <Notice
          alert
          tone="warning"
          title="Off the route"
          message={
            unanswered ? 'A new one needs a connection. Trying again.' : 'Finding a new one.'
          }
        />
      ) : (
        <NextTurn route={route} progress={progress} />
      )}
      <Card>
        {!progress.arrived && <Outlook job={job} route={route} progress={progress} />}
        <SiteMap
          site={job}
          route={rest}
          position={position}
          ahead={[next ? route.polyline[next.startIndex] : job]}
          tiles={useMapTiles()}
          height={useWide() ? 340 : 220}
        />
        {route.approximate && (
          <Text variant="small" muted>
            This is a direct line, not a road route. For turns, use your maps app.
          </Text>
        )}
      </Card>
    </>
  );
};

export default Guidance;
