// One invoice with its lines, for its provider or an admin.
import { dayOf, invoiceDocument } from '#domain/billing/documents.js';
import { referencesOf } from '#domain/billing/lines.js';
import PagedList from '../../../components/common/PagedList';
import TotalRow from '../../../components/billing/TotalRow';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Facts from '../../../components/common/Facts';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import { useInvoice } from '../../../hooks/useInvoices';
import { useSession } from '../../../hooks/useSession';
import DocumentLink from '../documents/DocumentLink';
import PdfButtons from '../printing/PdfButtons';
import AuthorButtons from './AuthorButtons';
import LineCard from './LineCard';
import ReviewButtons from './ReviewButtons';

const Summary = ({ invoice }) => {
  const { status, rejectReason, createdBy, providerId } = invoice;
  return (
    <Card title={invoice.number} aside={<Pill status={status} />}>
      {status === 'rejected' && (
        <Notice tone="danger" title="Reason for rejection" message={rejectReason} />
      )}
      <Facts
        rows={[
          ['From', invoice.providerName],
          ['Raised by', createdBy !== providerId && 'An admin, on their behalf'],
          ['Submitted on', dayOf(invoice.submittedAt, invoice)],
          ['Reviewed on', dayOf(invoice.reviewedAt, invoice)],
          ['Paid on', dayOf(invoice.paidAt, invoice)],
          ['Note', invoice.note],
        ]}
      />
      <Row wrap>
        <PdfButtons small build={() => invoiceDocument(invoice)} />
      </Row>
    </Card>
  );
};

const InvoiceDetail = ({ id, onDeleted }) => {
  const { isAdmin } = useSession();
  const query = useInvoice(id);

  const show = (invoice) => {
    const { status, number, lines, timeZone } = invoice;
    const references = referencesOf(lines);
    return (
      <PagedList
        list={query}
        width="form"
        items={lines}
        header={<Summary invoice={invoice} />}
        empty={<EmptyState emoji="🧾" title="No lines" message="Edit this draft, or delete it." />}
        renderItem={(line) => (
          <LineCard {...{ line, timeZone }} reference={references.get(line.assignmentId)}>
            {line.receipt && (
              <Row>
                <DocumentLink file={line.receipt} title={`Receipt for ${line.description}`} />
                <Text variant="label">Receipt</Text>
              </Row>
            )}
          </LineCard>
        )}
        footer={
          <>
            <TotalRow {...invoice} />
            {isAdmin && <ReviewButtons ids={[id]} status={status} subject={number} />}
            {!(isAdmin && invoice.providerActive) && <AuthorButtons {...{ invoice, onDeleted }} />}
          </>
        }
      />
    );
  };
  return <Loaded query={query}>{show}</Loaded>;
};

export default InvoiceDetail;
