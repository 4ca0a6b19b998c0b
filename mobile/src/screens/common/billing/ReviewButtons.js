// What an admin can do with one or several invoices that share a `status`.
import { useState } from 'react';
import { invoiceAllows } from '#domain/billing/invoiceStates.js';
import { rejectionSchema } from '#domain/billing/schemas.js';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import { useReviewInvoices } from '../../../hooks/useInvoices';
import { confirm } from '../../../store/questionStore';
import ReasonDialog from './ReasonDialog';

/** `subject` names them in questions, and `suffix` on the buttons. */
const ReviewButtons = ({ ids, status, subject, suffix = '', onDone }) => {
  const approve = useReviewInvoices('approve');
  const reject = useReviewInvoices('reject');
  const markPaid = useReviewInvoices('mark-paid');
  const [rejecting, setRejecting] = useState(false);
  const run = async (write) => (await write.run({ ids })) && onDone?.();

  const askThenMarkPaid = async () => {
    const question = {
      title: `Mark ${subject} paid?`,
      message: 'This records a payment that you made elsewhere. It cannot be undone.',
      yes: 'Yes, paid',
      tone: 'success',
    };
    if (await confirm(question)) await run(markPaid);
  };

  return (
    <Row wrap>
      {invoiceAllows({ status }, 'approve') && (
        <>
          <Button
            grow
            tone="danger"
            variant="outline"
            label={`Reject${suffix}`}
            write={reject}
            onPress={() => setRejecting(true)}
          />
          <Button
            grow
            tone="success"
            label={`Approve${suffix}`}
            write={approve}
            onPress={() => run(approve)}
          />
        </>
      )}
      {invoiceAllows({ status }, 'mark-paid') && (
        <Button
          grow
          tone="success"
          label={`Mark${suffix} paid`}
          write={markPaid}
          onPress={askThenMarkPaid}
        />
      )}
      {rejecting && (
        <ReasonDialog
          required
          title={`Reject ${subject}`}
          submitLabel="Reject"
          message="The provider sees your reason, and can invoice these jobs again."
          schema={rejectionSchema}
          write={reject}
          extra={{ ids }}
          onSaved={onDone}
          onClose={() => setRejecting(false)}
        />
      )}
    </Row>
  );
};

export default ReviewButtons;
