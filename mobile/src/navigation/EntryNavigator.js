// The screens before the tabs. Which of them exist follows from how far the person has come.
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import CodeScreen from '../screens/auth/CodeScreen';
import CreateAgencyScreen from '../screens/auth/CreateAgencyScreen';
import JoinAgencyScreen from '../screens/auth/JoinAgencyScreen';
import ProfileSetupScreen from '../screens/auth/ProfileSetupScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import Container from './Container';
import { framed } from './ScreenFrame';

const Stack = createStackNavigator();

const screensFor = (me) => {
  if (!me) return { SignIn: SignInScreen, Code: CodeScreen };
  if (me.user) return { ProfileSetup: ProfileSetupScreen };
  return { Welcome: WelcomeScreen, CreateAgency: CreateAgencyScreen, JoinAgency: JoinAgencyScreen };
};

// With no linking here, a link to a record waits in the address bar until after sign-in.
const EntryNavigator = ({ me }) => (
  <Container>
    <StatusBar style="dark" />
    <Stack.Navigator
      screenLayout={framed}
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
    >
      {Object.entries(screensFor(me)).map(([name, component]) => (
        <Stack.Screen key={name} {...{ name, component }} />
      ))}
    </Stack.Navigator>
  </Container>
);

export default EntryNavigator;
