// What a job is and where, as far as the reader may see it.
import { Linking } from 'react-native';
import { isOnSite, MODE_LABELS } from '#domain/assignments/kinds.js';
import { formatDate, formatInstant } from '#domain/time/format.js';
import { joinWords } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Facts from '../../../components/common/Facts';
import { useSession } from '../../../hooks/useSession';
import { hourly } from '../../../utils/jobWords';
import Slot from '../Slot';

const credentialsOf = ({ requiredCredentialType, requiredCredentials = [] }) =>
  [requiredCredentialType, ...requiredCredentials.map((types) => joinWords(types, 'or'))]
    .filter(Boolean)
    .join('\n');

const dialable = (number) => `tel:${encodeURIComponent(number.replace(/[\s().-]/g, ''))}`;

const RemoteCard = ({ job: { mode, address, joinLink } }) => {
  const isLink = /^http/i.test(joinLink);
  return (
    <Card title={MODE_LABELS[mode]} emoji="🎧">
      <Facts
        rows={[
          ["Consumer's town", address],
          ['Join', joinLink],
        ]}
      />
      {joinLink && (
        <Button
          variant="outline"
          label={isLink ? 'Join the call' : 'Dial in'}
          onPress={() => Linking.openURL(isLink ? joinLink : dialable(joinLink))}
        />
      )}
    </Card>
  );
};

const JobFacts = ({ job }) => {
  const { timeZone, currency } = useSession();
  const when = (instant) => instant && formatInstant(instant, timeZone);
  return (
    <>
      <Card title="Details" emoji="📋">
        <Facts
          rows={[
            ['Client', job.clientName],
            ['Consumer', job.consumerName],
            ["Client's reference", job.clientReference],
            ['Due', job.dueOn && formatDate(job.dueOn)],
            ['Credentials', credentialsOf(job)],
            ['Bill rate', hourly(job.billRate, currency)],
            ['Pay rate', hourly(job.payRate, currency)],
            ['Checked in', when(job.checkInAt)],
            ['Checked out', when(job.checkOutAt)],
            ['Notes', job.notes],
            ['Private notes', job.privateNotes],
          ]}
        />
      </Card>
      {isOnSite(job) ? (
        <Card title="Location" emoji="📍">
          <Facts
            rows={[
              ['Address', job.address],
              ['On arrival', job.arrivalNotes],
            ]}
          />
          <Slot name="jobPlace" job={job} />
        </Card>
      ) : (
        <RemoteCard job={job} />
      )}
    </>
  );
};

export default JobFacts;
