// React Navigation's container, with the app's colours and the browser tab's title.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import theme from '../utils/theme';

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: theme.colors.page },
};

const documentTitle = {
  formatter: (options) => [options?.title, 'Interpreter Scheduling'].filter(Boolean).join(' · '),
};

const Container = (props) => (
  <NavigationContainer theme={navigationTheme} documentTitle={documentTitle} {...props} />
);

export default Container;
