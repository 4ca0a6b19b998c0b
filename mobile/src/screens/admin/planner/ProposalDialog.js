// One job of a plan: pin it, give it to someone else or drop it; or, if it is left over, what would fix it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Dialog from '../../../components/common/Dialog';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useSession } from '../../../hooks/useSession';
import OtherProviders from './OtherProviders';

const FIX_LABELS = { credential: 'Review the credential', provider: 'Open their profile' };

const ProposalDialog = ({ job, review, onClose }) => {
  const { timeZone } = useSession();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const [choosing, setChoosing] = useState(false);
  const isProposed = job.status === 'proposed';
  const action = (label, act, props) => (
    <Button
      grow
      variant="outline"
      label={label}
      onPress={() => {
        onClose();
        act();
      }}
      {...props}
    />
  );

  const buttons = (
    <Row wrap>
      {isProposed && action(job.pinned ? 'Unpin' : 'Pin', () => review.togglePin(job))}
      <Button
        grow
        variant="outline"
        label={isProposed ? 'Change' : 'Choose someone'}
        onPress={() => setChoosing(true)}
      />
      {isProposed
        ? action(job.teamId ? 'Drop the team' : 'Drop', () => review.drop(job), { tone: 'danger' })
        : action('Open Match', () => navigation.navigate('Match', { id: job.id }))}
    </Row>
  );

  return (
    <Dialog title={`${job.reference} ${job.title}`} onClose={onClose} footer={!choosing && buttons}>
      <Text muted>
        {[formatSpan(job, timeZone), job.languagePair, job.clientName].filter(Boolean).join(' · ')}
      </Text>
      {isProposed && (
        <Text variant="strong">
          {job.pinned ? 'Pinned to' : 'Proposed for'} {job.providerName}
        </Text>
      )}
      {job.warnings?.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {!isProposed && (
        <Notice tone="warning" title={job.reason} message={job.remedy}>
          {job.fix &&
            action(FIX_LABELS[job.fix.kind], () => openRecord(job.fix), {
              grow: false,
              small: true,
            })}
        </Notice>
      )}
      {choosing && <OtherProviders {...{ job, review }} />}
    </Dialog>
  );
};

export default ProposalDialog;
