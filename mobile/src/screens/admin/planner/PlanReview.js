// A proposal to look over: on the timeline where there is room, or else provider by provider.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../components/common/Card';
import Footer from '../../../components/common/Footer';
import Page from '../../../components/common/Page';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import PlanFigures from '../../../components/planner/PlanFigures';
import JobLine from '../../../components/schedule/JobLine';
import { usePlanRows } from '../../../hooks/usePlan';
import { useSession } from '../../../hooks/useSession';
import theme from '../../../utils/theme';
import { useWide } from '../../../utils/useWide';
import Leftovers from './Leftovers';
import PlanButtons from './PlanButtons';
import PlanTimeline from './PlanTimeline';
import ProposalDialog from './ProposalDialog';
import { useReview } from './useReview';

const asShown = (job) => ({
  ...job,
  title: job.pinned ? `Pinned: ${job.title}` : job.title,
  note: job.warnings.join('. '),
});

const withProposals = (row, proposed = []) => ({
  ...row,
  proposedCount: proposed.length,
  jobs: [
    ...row.jobs.filter((job) => !proposed.some(({ id }) => id === job.id)),
    ...proposed.map(asShown),
  ].sort((a, b) => a.start.localeCompare(b.start)),
});

const PlanReview = ({ plan }) => {
  const wide = useWide();
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const review = useReview(plan);
  const list = usePlanRows(plan.id);
  const [openId, setOpenId] = useState(null);
  const rows = useMemo(
    () => list.items.map((row) => withProposals(row, review.proposedFor.get(row.id))),
    [list.items, review.proposedFor],
  );

  const opened = [...review.proposed, ...review.leftOver].find(({ id }) => id === openId);
  const onOpen = ({ id, status }) =>
    ['proposed', 'open'].includes(status)
      ? setOpenId(id)
      : navigation.navigate('Assignment', { id });
  const summary = (
    <>
      <PlanFigures
        request={plan.request}
        figures={plan.proposal.figures}
        edited={review.isEdited}
      />
      <Leftovers {...{ review, onOpen }} refusedPins={plan.proposal.refusedPins} />
    </>
  );
  const buttons = <PlanButtons {...{ plan, review, wide }} />;

  return (
    <>
      {wide ? (
        <>
          <Row align="stretch" gap="xs" style={styles.stage}>
            <Stack grow style={styles.board}>
              <PlanTimeline
                {...{ list, rows, onOpen }}
                request={plan.request}
                leftOver={review.leftOver}
              />
            </Stack>
            <Stack style={styles.side}>
              <Page>{summary}</Page>
            </Stack>
          </Row>
          <Footer width="form">{buttons}</Footer>
        </>
      ) : (
        <PagedList
          list={list}
          items={rows.filter(({ proposedCount }) => proposedCount)}
          header={summary}
          footer={buttons}
          renderItem={({ name, jobs }) => (
            <Card role="group" aria-label={name} title={name}>
              {jobs.map((job) => (
                <JobLine
                  key={job.id}
                  {...{ job, timeZone }}
                  dated={plan.request.days > 1}
                  onPress={onOpen}
                />
              ))}
            </Card>
          )}
        />
      )}
      {opened && <ProposalDialog job={opened} review={review} onClose={() => setOpenId(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 0 },
  board: { padding: theme.space.md, paddingRight: 0 },
  side: { width: '28%', minWidth: 280, maxWidth: 400 },
});

export default PlanReview;
