// Who else could take a job of a plan, in Match's order. Choosing one pins them and plans again.
import { isSafeToSuggest } from '#domain/matching/ranking.js';
import { overlaps } from '#domain/time/ranges.js';
import ListRow from '../../../components/common/ListRow';
import Loaded from '../../../components/common/Loaded';
import ShowMore from '../../../components/common/ShowMore';
import Text from '../../../components/common/Text';
import { useMatches } from '../../../hooks/useOffers';

const OtherProviders = ({ job, review: { proposedFor, giveTo, start } }) => {
  const list = useMatches(job.id);
  const others = list.items.filter(
    (match) => match.eligible && isSafeToSuggest(match) && match.providerId !== job.providerId,
  );
  const linesOf = ({ providerId, availability, warnings }) => [
    availability === 'covered' ? 'Available' : 'Availability not stated',
    ...warnings,
    ...(proposedFor.get(providerId) ?? [])
      .filter((other) => overlaps(other, job))
      .map(({ reference }) => `Would give up ${reference} in this plan`),
  ];
  return (
    <Loaded query={list}>
      {() => (
        <>
          <Text variant="small" muted>
            {others.length
              ? 'Your choice is pinned, and the rest is planned again around it.'
              : 'Nobody else is eligible and available.'}
          </Text>
          {others.map((match) => (
            <ListRow
              flat
              key={match.providerId}
              title={match.name}
              lines={linesOf(match)}
              disabled={start.busy || start.offline}
              onPress={() => giveTo(job, match.providerId)}
            />
          ))}
          {list.items.at(-1)?.eligible && <ShowMore list={list} />}
        </>
      )}
    </Loaded>
  );
};

export default OtherProviders;
