// One client bill with its lines.
import { useState } from 'react';
import { reasonSchema } from '#domain/assignments/holding.js';
import { billDocument, dayOf, formatPeriod } from '#domain/billing/documents.js';
import { countOf } from '#domain/words.js';
import PagedList from '../../../components/common/PagedList';
import TotalRow from '../../../components/billing/TotalRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Facts from '../../../components/common/Facts';
import Loaded from '../../../components/common/Loaded';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import { useBill, useVoidBill } from '../../../hooks/useClientBills';
import LineCard from '../../common/billing/LineCard';
import ReasonDialog from '../../common/billing/ReasonDialog';
import PdfButtons from '../../common/printing/PdfButtons';

const Summary = ({ bill }) => {
  const voiding = useVoidBill(bill.id);
  const [asking, setAsking] = useState(false);
  const isIssued = bill.status === 'issued';
  return (
    <Card
      title={bill.number}
      aside={<Pill status={bill.status} tone={isIssued ? 'info' : 'neutral'} />}
    >
      <Facts
        rows={[
          ['Client', bill.clientName],
          ['Period', formatPeriod(bill)],
          ['Reference', bill.reference],
          ['Issued on', dayOf(bill.createdAt, bill)],
          ['Voided on', dayOf(bill.voidedAt, bill)],
          ['Reason', bill.voidReason],
        ]}
      />
      <Row wrap>
        <PdfButtons small build={() => billDocument(bill)} />
        {isIssued && (
          <Button
            small
            variant="outline"
            tone="danger"
            label="Void"
            write={voiding}
            onPress={() => setAsking(true)}
          />
        )}
      </Row>
      {asking && (
        <ReasonDialog
          title={`Void ${bill.number}`}
          submitLabel="Void bill"
          message="The bill is kept and marked void. Its jobs can be corrected and billed again."
          schema={reasonSchema}
          write={voiding}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

const BillDetail = ({ id }) => {
  const query = useBill(id);
  return (
    <Loaded query={query}>
      {(bill) => (
        <PagedList
          list={query}
          width="form"
          items={bill.lines}
          keyOf={({ assignmentId, kind }) => assignmentId + kind}
          header={<Summary bill={bill} />}
          renderItem={(line) => <LineCard line={line} timeZone={bill.timeZone} />}
          footer={<TotalRow {...bill} label={`Total for ${countOf(bill.jobCount, 'job')}`} />}
        />
      )}
    </Loaded>
  );
};

export const BillScreen = ({ route }) => <BillDetail id={route.params.id} />;

export default BillDetail;
