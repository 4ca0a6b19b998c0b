// The loading, offline and failed states of a query. With data, even stale, it calls `children(data)`.
import Button from './Button';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

const Loaded = ({ query, children }) => {
  const { data, error, isPaused, retry } = query;
  if (error?.status === 404) {
    return (
      <EmptyState
        emoji="🔍"
        title="Not found"
        message="It was removed, or it is not yours to see."
      />
    );
  }
  if (data !== undefined) return children(data);
  if (isPaused) {
    return (
      <EmptyState
        emoji="📡"
        title="Not saved on this device"
        message="It will load when you are back online."
      />
    );
  }
  if (!error) return <Spinner onRetry={retry} />;
  return (
    <EmptyState emoji="⚠️" title="This could not be loaded" message={error.message}>
      <Button label="Retry" onPress={retry} />
    </EmptyState>
  );
};

export default Loaded;
