// Everything that belongs to one signed-in user: their cache, their socket and their tabs.
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { FeaturesContext } from '../hooks/useFeatures';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import Slot from '../screens/common/Slot';
import { createQueryCache } from '../services/queryCache';
import { isSignedInAs } from '../store/sessionStore';
import Container from './Container';
import { featuresFor } from './featuresFor';
import RoleNavigator from './RoleNavigator';
import { linkingFor } from './tabs';

const LiveUpdates = () => {
  useLiveUpdates();
  return null;
};

const Workspace = ({ user }) => {
  const features = useMemo(() => featuresFor(user.role), [user.role]);
  const linking = useMemo(() => linkingFor(features), [features]);
  const [cache] = useState(() => createQueryCache(user, () => isSignedInAs(user)));
  useEffect(() => () => cache.client.clear(), [cache]);

  return (
    <PersistQueryClientProvider {...cache}>
      <FeaturesContext value={features}>
        <StatusBar style="light" />
        <LiveUpdates />
        <Container linking={linking}>
          <RoleNavigator />
          <Slot name="background" />
        </Container>
      </FeaturesContext>
    </PersistQueryClientProvider>
  );
};

export default Workspace;
