// Loads the next page of a list from useList that is drawn inside a card.
import Button from './Button';

const ShowMore = ({ list }) =>
  list.hasNextPage && (
    <Button
      variant="plain"
      label="Show more"
      busy={list.isFetchingNextPage}
      onPress={list.loadMore}
    />
  );

export default ShowMore;
