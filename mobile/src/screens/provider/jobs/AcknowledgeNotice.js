// Asks the holder to confirm a change, for this date or for every changed date of its series.
import { pick } from '#domain/records.js';
import { formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import { useJobAction, useOwnJobs } from '../../../hooks/useAssignments';
import { useSession } from '../../../hooks/useSession';

const REQUEST = 'It changed, or it clashes with your other work. Acknowledge it, or return it.';

const AcknowledgeNotice = ({ job }) => {
  const { timeZone } = useSession();
  const options = { success: 'Acknowledged' };
  const one = useJobAction(job.id, 'acknowledge', options);
  const all = useJobAction(job.id, 'acknowledge-series', options);
  const others = useOwnJobs('upcoming').items.filter(
    ({ id, seriesId, awaitingAcknowledgement }) =>
      seriesId && seriesId === job.seriesId && id !== job.id && awaitingAcknowledgement,
  );
  const spans = others.map((other) => formatSpan(other, timeZone));
  const dates = [job, ...others].map((date) => pick(date, ['id', 'version', 'editCount']));

  return (
    <Notice
      tone="warning"
      title="Please check this job"
      message={others.length ? `${REQUEST} Also to check: ${spans.join('; ')}.` : REQUEST}
    >
      <Button small label="Acknowledge" write={one} onPress={() => one.run(dates[0])} />
      {others.length > 0 && (
        <Button
          small
          variant="outline"
          label={`Acknowledge all ${dates.length} dates`}
          write={all}
          onPress={() => all.run({ dates })}
        />
      )}
    </Notice>
  );
};

export default AcknowledgeNotice;
