// The tabs of the signed-in role, each with its own stack.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { View } from 'react-native';
import { useFeatures } from '../hooks/useFeatures';
import { useWide } from '../utils/useWide';
import Band from './Band';
import { framed } from './ScreenFrame';
import TabBar from './TabBar';
import { stackOf, tabNameOf, tabsOf } from './tabs';

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const FILL = { flex: 1, minHeight: 0 };

// The band is drawn inside the screen, so that it is hidden with it.
const withBand = ({ children, options, navigation, route }) =>
  framed({
    children: (
      <View role="main" style={FILL}>
        <Band
          {...{ options, navigation }}
          back={navigation.getState().routes[0].key !== route.key}
        />
        {children}
      </View>
    ),
  });

const TabStack = ({ root }) => (
  <Stack.Navigator screenLayout={withBand} screenOptions={{ headerShown: false, cardStyle: FILL }}>
    {stackOf(root, useFeatures()).map(({ name, title, component }) => (
      <Stack.Screen
        key={name}
        {...{ name, component }}
        options={{ title }}
        getId={({ params }) => params?.id}
      />
    ))}
  </Stack.Navigator>
);

const RoleNavigator = () => (
  <Tabs.Navigator
    backBehavior="fullHistory"
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={{ headerShown: false, tabBarPosition: useWide() ? 'left' : 'bottom' }}
  >
    {tabsOf(useFeatures()).map((root) => (
      <Tabs.Screen key={root.name} name={tabNameOf(root)}>
        {() => <TabStack root={root} />}
      </Tabs.Screen>
    ))}
  </Tabs.Navigator>
);

export default RoleNavigator;
