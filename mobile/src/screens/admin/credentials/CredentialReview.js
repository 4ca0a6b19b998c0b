// A credential as an admin judges it. With `onNext`, a verdict leads to the next in the queue.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { REVIEW_METHODS } from '#domain/credentials/schemas.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import Row from '../../../components/common/Row';
import Select from '../../../components/forms/Select';
import TextBox from '../../../components/forms/TextBox';
import { useReviewQueue } from '../../../hooks/useCompliance';
import { useCredential } from '../../../hooks/useCredentials';
import { useSession } from '../../../hooks/useSession';
import { unblocksWords } from '../../../utils/credentialLook';
import { optionsFrom } from '../../../utils/options';
import CredentialFacts from '../../common/credentials/CredentialFacts';
import CredentialHeading from '../../common/credentials/CredentialHeading';
import ReviewHistory from './ReviewHistory';
import VerdictButtons from './VerdictButtons';

const METHODS = optionsFrom(REVIEW_METHODS);

const Review = ({ credential, onNext }) => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const { id, providerId, providerName, verifiedAt } = credential;
  const [review, setReview] = useState({ method: 'document', note: '' });
  const queue = useReviewQueue({ enabled: Boolean(onNext) }).items;
  const place = queue.findIndex((other) => other.id === id);
  const next = queue[place + 1] ?? queue.find((other) => other.id !== id);
  const unblocks = queue[place]?.unblocks;

  return (
    <Page
      footer={
        <VerdictButtons {...{ credential, review }} onDone={onNext && (() => onNext(next?.id))} />
      }
    >
      <CredentialHeading credential={credential}>
        <Row>
          <Button
            small
            variant="outline"
            emoji="👤"
            label={providerName}
            onPress={() => navigation.navigate('Provider', { id: providerId })}
          />
        </Row>
        {unblocks?.next && (
          <Notice
            tone={unblocks.atRisk ? 'danger' : 'info'}
            message={unblocksWords(unblocks, timeZone)}
            onOpen={() => navigation.navigate('Assignment', { id: unblocks.next.id })}
          />
        )}
      </CredentialHeading>
      <CredentialFacts credential={credential}>
        {!verifiedAt && (
          <Card>
            <Select
              label="How it was checked"
              options={METHODS}
              value={review.method}
              onChange={(method) => setReview({ ...review, method })}
            />
            <TextBox
              label="Note"
              hint="Kept with a verification. Only admins see it."
              maxLength={1000}
              value={review.note}
              onChange={(note) => setReview({ ...review, note })}
            />
          </Card>
        )}
        <ReviewHistory id={id} />
      </CredentialFacts>
    </Page>
  );
};

const CredentialReview = ({ id, onNext }) => (
  <Loaded query={useCredential(id)}>
    {(credential) => <Review key={id} {...{ credential, onNext }} />}
  </Loaded>
);

export const CredentialReviewScreen = ({ route: { params }, navigation }) => {
  const toNext = (id) => (id ? navigation.setParams({ id }) : navigation.popTo('Credentials'));
  return <CredentialReview id={params.id} onNext={params.from === 'queue' ? toNext : undefined} />;
};

export default CredentialReview;
