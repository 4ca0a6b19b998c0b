// An invoice in a list. `named` leads with its provider.
import { dayOf } from '#domain/billing/documents.js';
import { formatMoney } from '#domain/money/amounts.js';
import { countOf } from '#domain/words.js';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Tag from '../common/Tag';
import Text from '../common/Text';

const InvoiceRow = ({ invoice, named, ...props }) => {
  const { number, providerName, status, jobCount, flaggedCount, submittedAt, createdAt } = invoice;
  const facts = [
    named && number,
    dayOf(submittedAt ?? createdAt, invoice),
    countOf(jobCount, 'job'),
  ];
  return (
    <ListRow
      title={named ? providerName : number}
      lines={[facts.filter(Boolean).join(' · ')]}
      aside={<Pill status={status} />}
      {...props}
    >
      <Row wrap spread>
        <Text variant="strong">{formatMoney(invoice.total, invoice.currency)}</Text>
        {named && status === 'submitted' && flaggedCount > 0 && (
          <Tag
            emoji="⏱️"
            tone="warning"
            label={`${countOf(flaggedCount, 'time differs', 'times differ')}`}
          />
        )}
      </Row>
    </ListRow>
  );
};

export default InvoiceRow;
