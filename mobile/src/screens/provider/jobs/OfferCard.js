// An offer to the provider: one job, or the offered dates of a series, with Accept and Decline.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { declineSchema } from '#domain/assignments/schemas.js';
import { formatInstant, formatSpan } from '#domain/time/format.js';
import { countOf } from '#domain/words.js';
import JobHeading from '../../../components/cards/JobHeading';
import Button from '../../../components/common/Button';
import Disclosure from '../../../components/common/Disclosure';
import Facts from '../../../components/common/Facts';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useJobAction } from '../../../hooks/useAssignments';
import { useSession } from '../../../hooks/useSession';
import { toast } from '../../../services/toast';
import { hourly, placeOf } from '../../../utils/jobWords';
import JobReasonDialog from '../../common/jobs/JobReasonDialog';

const SeriesDates = ({ offers }) => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Stack gap="xs">
      {offers
        .filter(({ clash, warnings }) => showsAll || clash || warnings.length)
        .map(({ id, assignment, clash, warnings }) => (
          <ListRow
            key={id}
            flat
            title={formatSpan(assignment, timeZone)}
            lines={[clash, ...warnings]}
            aside={<Pill label={clash ? 'Conflict' : 'Fits'} tone={clash ? 'danger' : 'success'} />}
            onPress={() => navigation.navigate('Assignment', { id: assignment.id })}
          />
        ))}
      <Disclosure label={`All ${offers.length} dates`} open={showsAll} onChange={setShowsAll} />
    </Stack>
  );
};

const tellOutcome = ({ outcome: { accepted, skipped } }) =>
  toast(`Accepted ${countOf(accepted, 'date')}`, {
    tone: skipped.length ? 'warning' : 'success',
    message: skipped.length ? `${skipped.length} could not be accepted: ${skipped[0].message}` : '',
  });

const OfferCard = ({ offers }) => {
  const { timeZone, currency } = useSession();
  const [declining, setDeclining] = useState(false);
  const [{ assignment: job, expiresAt, clash, warnings }] = offers;
  const isSeries = offers.length > 1;
  const fitting = offers
    .filter((offer) => !offer.clash)
    .map(({ assignment: { id, version } }) => ({ id, version }));
  const accept = useJobAction(job.id, 'accept', { success: 'Accepted. It is now under Upcoming.' });
  const acceptAll = useJobAction(job.id, 'accept-series', { onSuccess: tellOutcome });

  return (
    <JobHeading job={job} timeZone={timeZone} status="offered">
      <Facts
        rows={[
          ['Client', job.clientName],
          ['Place', placeOf(job)],
          ['Pay', hourly(job.payRate, currency)],
          ['Last date', isSeries && formatSpan(offers.at(-1).assignment, timeZone)],
          ['Answer by', formatInstant(expiresAt, timeZone)],
        ]}
      />
      {isSeries ? (
        <SeriesDates offers={offers} />
      ) : (
        <>
          {clash && <Notice tone="danger" title="Conflict" message={clash} />}
          {warnings.map((warning) => (
            <Notice key={warning} tone="warning" message={warning} />
          ))}
        </>
      )}
      <Row wrap align="stretch">
        <Button
          grow
          variant="outline"
          tone="neutral"
          label="Decline"
          write={{ offline: accept.offline }}
          onPress={() => setDeclining(true)}
        />
        <Button
          grow
          main
          tone="success"
          label={isSeries ? `Accept ${countOf(fitting.length, 'date')}` : 'Accept'}
          disabled={!fitting.length}
          write={isSeries ? acceptAll : accept}
          onPress={() =>
            isSeries ? acceptAll.run({ dates: fitting }) : accept.run({ version: job.version })
          }
        />
      </Row>
      {declining && (
        <JobReasonDialog
          job={job}
          action="decline"
          schema={declineSchema}
          extra={{ dates: isSeries ? 'later' : 'this' }}
          title={isSeries ? `Decline all ${offers.length} dates?` : 'Decline this offer?'}
          submitLabel="Decline"
          success="Declined"
          onClose={() => setDeclining(false)}
        />
      )}
    </JobHeading>
  );
};

export default OfferCard;
