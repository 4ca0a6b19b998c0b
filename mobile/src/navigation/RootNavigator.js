// Shows the way in, or the signed-in user's workspace.
import { useEffect } from 'react';
import Spinner from '../components/common/Spinner';
import { watchConnectivity } from '../services/connectivity';
import { restoreSession, useSessionStore } from '../store/sessionStore';
import EntryNavigator from './EntryNavigator';
import Workspace from './Workspace';

const RootNavigator = () => {
  const { ready, me, serverUrl } = useSessionStore();
  useEffect(() => void restoreSession(), []);
  useEffect(() => (serverUrl ? watchConnectivity(serverUrl) : undefined), [serverUrl]);

  if (!ready) return <Spinner />;
  if (!me?.user?.profileComplete) return <EntryNavigator me={me} />;
  return <Workspace key={me.user.id} user={me.user} />;
};

export default RootNavigator;
