// Each verdict on a credential: who gave it, when and how.
import { REVIEW_METHODS } from '#domain/credentials/schemas.js';
import { localDate } from '#domain/time/calendar.js';
import { formatDate, formatTime } from '#domain/time/format.js';
import Card from '../../../components/common/Card';
import ShowMore from '../../../components/common/ShowMore';
import Timeline from '../../../components/common/Timeline';
import { useReviews } from '../../../hooks/useCredentials';
import { useSession } from '../../../hooks/useSession';
import { labelOf } from '../../../utils/options';

const ReviewHistory = ({ id }) => {
  const { timeZone } = useSession();
  const list = useReviews(id);
  const events = list.items.map((review) => ({
    id: review.id,
    title: `${labelOf(review.verdict)} by ${review.reviewerName}`,
    line: [
      `${formatDate(localDate(review.at, timeZone))}, ${formatTime(review.at, timeZone)}`,
      REVIEW_METHODS[review.method],
      review.note,
    ]
      .filter(Boolean)
      .join(' · '),
  }));
  return (
    events.length > 0 && (
      <Card title="Reviews" emoji="🕘">
        <Timeline events={events} />
        <ShowMore list={list} />
      </Card>
    )
  );
};

export default ReviewHistory;
