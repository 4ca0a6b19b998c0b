// Verify and Reject, or Revoke. `review` is `{method, note}`.
import { useEffect, useState } from 'react';
import { credentialTitle } from '#domain/credentials/report.js';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import { useVerify } from '../../../hooks/useCredentials';
import RejectDialog from './RejectDialog';

// In the queue, the second half of a double click would verify the next credential unseen.
const SETTLE_MS = 500;

const VerdictButtons = ({ credential, review, onDone, ...look }) => {
  const { status, version, verifiedAt } = credential;
  const [seenVersion, setSeenVersion] = useState(version);
  const [settled, setSettled] = useState(!onDone);
  const [rejecting, setRejecting] = useState(false);
  const verify = useVerify(credential, onDone);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  // The screen changes live, so a verdict could otherwise fall on a document that nobody has read.
  const isUnseen = status === 'pending' && version !== seenVersion;
  const named = (label) => ({
    label,
    'aria-label': `${label} ${credentialTitle(credential)}`,
    grow: true,
    ...look,
  });
  return (
    <>
      {isUnseen ? (
        <Notice alert tone="warning" title="The provider has just changed this">
          <Button small label="Review the new version" onPress={() => setSeenVersion(version)} />
        </Notice>
      ) : (
        <Row wrap>
          {status !== 'rejected' && (
            <Button
              {...named(verifiedAt ? 'Revoke' : 'Reject')}
              tone="danger"
              variant="outline"
              write={{ offline: verify.offline }}
              onPress={() => setRejecting(true)}
            />
          )}
          {!verifiedAt && (
            <Button
              {...named('Verify')}
              tone="success"
              variant={status === 'pending' ? 'solid' : 'outline'}
              write={verify}
              disabled={!settled}
              onPress={() => verify.run(review)}
            />
          )}
        </Row>
      )}
      {rejecting && (
        <RejectDialog
          {...{ credential, onDone }}
          method={review?.method}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
};

export default VerdictButtons;
