// What to plan, and what to aim for.
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Text from '../../../components/common/Text';
import Choices from '../../../components/forms/Choices';
import PeriodStepper from '../../../components/schedule/PeriodStepper';
import { useStartPlan } from '../../../hooks/usePlan';
import GoToDateDialog from '../schedule/GoToDateDialog';

const LENGTHS = [
  { value: 1, label: 'A day' },
  { value: 7, label: 'A week' },
];
const GOALS = [
  { value: 'hours', label: 'The most hours' },
  { value: 'jobs', label: 'The most jobs' },
];

const PlanForm = ({ choice, today, onChange }) => {
  const start = useStartPlan();
  const [pickingDate, setPickingDate] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const setFrom = (date) => onChange({ from: date < today ? today : date });
  const submit = () => {
    setRefusal(null);
    start.send(choice).catch(({ message }) => setRefusal(message));
  };

  return (
    <Card emoji="🧩" title="Fill every open job at once">
      <Text muted>
        The planner saves scarce providers for the jobs that need them, and keeps travel short.
        Nobody hears of a plan until you send it.
      </Text>
      <Choices
        label="Plan"
        options={LENGTHS}
        value={choice.days}
        onChange={(days) => onChange({ days })}
      />
      <PeriodStepper
        {...choice}
        today={today}
        onChange={setFrom}
        onPickDate={() => setPickingDate(true)}
      />
      <Choices
        label="Fill"
        hint="Urgent jobs come first either way. Counting jobs favours short ones over teams and long ones."
        options={GOALS}
        value={choice.goal}
        onChange={(goal) => onChange({ goal })}
      />
      {refusal && <Notice alert tone="danger" message={refusal} />}
      <Button main label="Make a plan" write={start} onPress={submit} />
      {pickingDate && (
        <GoToDateDialog
          date={choice.from}
          onGo={({ date }) => setFrom(date)}
          onClose={() => setPickingDate(false)}
        />
      )}
    </Card>
  );
};

export default PlanForm;
