// On a job: its terms, what it came to, and the invoice and bill that it is on.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatQuantity, isChargeable } from '#domain/billing/lines.js';
import { describeTerms } from '#domain/billing/terms.js';
import { formatMoney, totalOf } from '#domain/money/amounts.js';
import { sentenceCase } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Facts from '../../../components/common/Facts';
import ListRow from '../../../components/common/ListRow';
import Pill from '../../../components/common/Pill';
import { useChargeCancellation, useJobMoney } from '../../../hooks/useClientBills';
import { useSession } from '../../../hooks/useSession';
import ChargesDialog from './ChargesDialog';

const worthOf = (lines = [], currency) =>
  lines.length > 0 &&
  `${formatMoney(totalOf(lines), currency)} for ${lines.map(formatQuantity).join(' + ')}`;

const JobMoney = ({ job }) => {
  const navigation = useNavigation();
  const { isAdmin, currency } = useSession();
  const { terms, payLines, billLines, invoice, clientBill } = useJobMoney(job.id).data ?? {};
  const charge = useChargeCancellation(job.id);
  const [correcting, setCorrecting] = useState(false);
  const canDecideCharge = isAdmin && job.status === 'cancelled';
  if (!terms && !payLines?.length && !billLines?.length && !canDecideCharge) return null;

  const link = (screen, emoji, record) =>
    record && (
      <ListRow
        flat
        emoji={emoji}
        title={record.number}
        aside={<Pill status={record.status} />}
        onPress={() => navigation.navigate(screen, { id: record.id })}
      />
    );

  return (
    <Card title="Billing" emoji="💵">
      <Facts
        rows={[
          ['Terms', sentenceCase(describeTerms(terms))],
          ['Pay', worthOf(payLines, currency)],
          ['Client charge', worthOf(billLines, currency)],
        ]}
      />
      {link('Invoice', '🧾', invoice)}
      {link('Bill', '💵', clientBill)}
      {!isAdmin && payLines?.length > 0 && !invoice && (
        <Button
          label="Invoice this job"
          onPress={() => navigation.navigate('InvoiceEditor', { jobs: job.id })}
        />
      )}
      {isAdmin && isChargeable(job) && (
        <Button
          variant="outline"
          label="Correct client or rates"
          onPress={() => setCorrecting(true)}
        />
      )}
      {correcting && <ChargesDialog job={job} onClose={() => setCorrecting(false)} />}
      {canDecideCharge && (
        <Button
          variant="outline"
          label={
            job.cancellationBillable
              ? 'Waive the cancellation charge'
              : 'Charge for this cancellation'
          }
          write={charge}
          onPress={() => charge.run({ billable: !job.cancellationBillable })}
        />
      )}
    </Card>
  );
};

// Someone who was only offered the job has no money in it.
const JobMoneyCard = ({ job }) => {
  const { user, isAdmin } = useSession();
  return (isAdmin || job.providerId === user?.id) && <JobMoney job={job} />;
};

export default JobMoneyCard;
