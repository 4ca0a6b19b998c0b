// The app, with what every screen shares: safe areas, the question dialog and toasts.
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmDialog from './components/common/ConfirmDialog';
import Toasts from './components/common/Toasts';
import RootNavigator from './navigation/RootNavigator';
import CrashGuard from './screens/common/CrashGuard';
import { useQuestionStore } from './store/questionStore';

const Question = () => {
  const { question } = useQuestionStore();
  return question && <ConfirmDialog {...question} />;
};

const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <CrashGuard>
        <RootNavigator />
      </CrashGuard>
      <Question />
      <Toasts />
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
