// Discarding, re-planning and sending a proposal.
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import { useDiscardPlan, useSendPlan } from '../../../hooks/usePlan';
import { confirm } from '../../../store/questionStore';

const PlanButtons = ({
  plan,
  review: { proposed, proposedFor, dropped, start, planAgain },
  wide,
}) => {
  const discard = useDiscardPlan(plan.id);
  const send = useSendPlan(plan.id);
  const offers = countOf(proposed.length, 'offer');

  const askToSend = async () => {
    const message = `${countOf(proposedFor.size, 'provider')} will be asked to accept. Anything that has changed since the plan was made is skipped and listed.`;
    if (await confirm({ title: `Send ${offers}?`, message, yes: 'Send', tone: 'info' }))
      send.run({ dropped });
  };
  const askToDiscard = async () => {
    const hasEdits = dropped.length > 0 || proposed.some(({ pinned }) => pinned);
    const question = {
      title: 'Discard this plan?',
      message: 'Your pins and drops go with it.',
      yes: 'Discard',
    };
    if (!hasEdits || (await confirm(question))) discard.run();
  };

  const minor = { grow: true, small: !wide, variant: 'outline' };
  const sendButton = (
    <Button
      main
      grow={wide}
      label={`Send ${offers}`}
      disabled={!proposed.length}
      write={send}
      onPress={askToSend}
    />
  );
  return (
    <>
      <Row>
        <Button {...minor} label="Discard" tone="neutral" write={discard} onPress={askToDiscard} />
        <Button {...minor} label="Plan again" write={start} onPress={() => planAgain()} />
        {wide && sendButton}
      </Row>
      {!wide && sendButton}
    </>
  );
};

export default PlanButtons;
