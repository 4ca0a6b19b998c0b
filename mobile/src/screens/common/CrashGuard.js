// Catches an error that would blank the app, reports it, and offers a way back.
import { Component } from 'react';
import Button from '../../components/common/Button';
import Doorway from '../../components/common/Doorway';
import { useCrashReports } from '../../hooks/useCrashReports';
import { reportCrash } from '../../services/crashReports';
import { confirm } from '../../store/questionStore';
import { signOut, useSessionStore } from '../../store/sessionStore';

const CrashScreen = ({ onRestart }) => {
  const { token } = useSessionStore();
  const startAfresh = async () => {
    const message = 'What is saved on this device is removed, unsent messages included.';
    if (!(await confirm({ title: 'Sign out?', message, yes: 'Sign out' }))) return;
    await signOut();
    onRestart();
  };
  return (
    <Doorway
      emoji="🛠️"
      title="Something went wrong"
      message="What you had saved is safe. If this keeps happening, sign out and in again."
    >
      <Button main label="Back to the start" onPress={onRestart} />
      {token && <Button variant="outline" label="Sign out" onPress={startAfresh} />}
    </Doorway>
  );
};

class Boundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error) {
    reportCrash(error);
  }

  restart = () => {
    // A browser would otherwise reopen the screen that crashed.
    globalThis.history?.replaceState(null, '', '/app/');
    this.setState({ crashed: false });
  };

  render() {
    return this.state.crashed ? <CrashScreen onRestart={this.restart} /> : this.props.children;
  }
}

const CrashGuard = ({ children }) => {
  useCrashReports();
  return <Boundary>{children}</Boundary>;
};

export default CrashGuard;
