// Fills a day or a week at once: choose it, wait for the proposal, look it over, and send it.
import { useState } from 'react';
import { isBusy } from '#domain/planner/states.js';
import Loaded from '../../../components/common/Loaded';
import Page from '../../../components/common/Page';
import { useToday } from '../../../hooks/useNow';
import { useCurrentPlan } from '../../../hooks/usePlan';
import LastPlan from './LastPlan';
import PlanForm from './PlanForm';
import PlanProgress from './PlanProgress';
import PlanReview from './PlanReview';

const PlanScreen = () => {
  const today = useToday();
  // Kept here, so that a discarded plan's choices are still there to adjust.
  const [choice, setChoice] = useState({ from: today, days: 7, goal: 'hours' });
  return (
    <Loaded query={useCurrentPlan()}>
      {({ plan }) => {
        if (isBusy(plan)) return <PlanProgress plan={plan} />;
        if (plan?.status === 'ready' && plan.proposal.jobs.length)
          return <PlanReview key={plan.id} plan={plan} />;
        return (
          <Page width="form">
            {plan && <LastPlan plan={plan} />}
            <PlanForm {...{ choice, today }} onChange={(to) => setChoice({ ...choice, ...to })} />
          </Page>
        );
      }}
    </Loaded>
  );
};

export default PlanScreen;
