// Pull to refresh. It spins for the pull alone, not for refreshes that happen by themselves.
import { useState } from 'react';
import { RefreshControl } from 'react-native';

const PullToRefresh = ({ onRefresh, ...props }) => {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} {...props} />;
};

export default PullToRefresh;
