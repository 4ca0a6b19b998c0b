// A job as a dispatcher sees it, on its own screen or beside a list. `dialog` starts open.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { allows, isEditable, isUnfilled } from '#domain/assignments/states.js';
import JobHeading from '../../../components/cards/JobHeading';
import TeamCard from '../../../components/cards/TeamCard';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import Loaded from '../../../components/common/Loaded';
import Page from '../../../components/common/Page';
import Row from '../../../components/common/Row';
import { useAssignment, useJobAction } from '../../../hooks/useAssignments';
import { useSession } from '../../../hooks/useSession';
import JobFacts from '../../common/jobs/JobFacts';
import JobReasonDialog from '../../common/jobs/JobReasonDialog';
import WorkedTimesDialog from '../../common/jobs/WorkedTimesDialog';
import Slot from '../../common/Slot';
import CancelDialog from './CancelDialog';
import JobConcerns from './JobConcerns';
import JobHistoryCard from './JobHistoryCard';
import JobOffersCard from './JobOffersCard';

const TurnDownDialog = (props) => (
  <JobReasonDialog
    action="decline-correction"
    title="Turn down the correction?"
    message="A reason is sent to the provider in chat."
    submitLabel="Turn down"
    success="Correction turned down"
    {...props}
  />
);

const DIALOGS = { cancel: CancelDialog, times: WorkedTimesDialog, turnDown: TurnDownDialog };

const Minor = (props) => <Button small grow variant="outline" {...props} />;

const JobBody = ({ job, firstDialog }) => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const [dialog, openDialog] = useState(firstDialog);
  const OpenDialog = DIALOGS[dialog];
  const { id } = job;
  const openJob = (otherId) => navigation.navigate('Assignment', { id: otherId });
  const addSeat = useJobAction(id, 'seats', {
    success: 'Seat added',
    onSuccess: (seat) => openJob(seat.id),
  });
  const match = () => navigation.navigate('Match', { id });

  return (
    <>
      <JobHeading job={job} timeZone={timeZone}>
        {job.providerName && (
          <ListRow
            flat
            emoji="👤"
            title={job.providerName}
            onPress={() => navigation.navigate('Provider', { id: job.providerId })}
          />
        )}
        <JobConcerns job={job} openDialog={openDialog} />
        {isUnfilled(job) && <Button main emoji="🎯" label="Match" onPress={match} />}
        <Row wrap>
          {allows(job, 'reassign') && !isUnfilled(job) && (
            <Minor label="Reassign" onPress={match} />
          )}
          {isEditable(job) && (
            <Minor label="Edit" onPress={() => navigation.navigate('EditAssignment', { id })} />
          )}
          {allows(job, 'setTimes') && (
            <Minor label="Set times" onPress={() => openDialog('times')} />
          )}
          <Minor
            label="Duplicate"
            onPress={() => navigation.navigate('AssignmentEditor', { copyOf: id })}
          />
          {isEditable(job) && <Minor label="Add a seat" write={addSeat} onPress={addSeat.run} />}
          {job.seriesId && (
            <Minor
              label="All dates"
              onPress={() => navigation.push('Assignments', { seriesId: job.seriesId })}
            />
          )}
          <Slot name="jobActions" job={job} />
        </Row>
      </JobHeading>
      <TeamCard job={job} onOpen={openJob} />
      <JobOffersCard job={job} />
      <JobFacts job={job} />
      <Slot name="jobSections" job={job} />
      <JobHistoryCard job={job} />
      {allows(job, 'cancel') && (
        <Button
          variant="outline"
          tone="danger"
          label="Cancel job"
          onPress={() => openDialog('cancel')}
        />
      )}
      {OpenDialog && <OpenDialog job={job} onClose={() => openDialog(null)} />}
    </>
  );
};

const AdminJob = ({ id, dialog }) => {
  const query = useAssignment(id);
  return (
    <Page width="form" onRefresh={query.refetch}>
      <Loaded query={query}>{(job) => <JobBody job={job} firstDialog={dialog} />}</Loaded>
    </Page>
  );
};

export default AdminJob;
