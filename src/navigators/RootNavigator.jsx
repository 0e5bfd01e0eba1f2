import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useServerUrl} from '../components/hooks/serverUrl.js';
import {useSession, useUser} from '../store/session.js';
import {palette} from '../theme.js';
import {linkingFor, stackNames, tabNames} from './links.js';
import {ScreenGate} from './ScreenGate.jsx';
import {usePreloadedScreens} from './screenLoading.js';
import {TabBar} from './TabBar.jsx';
import {tabsOf} from './tabs.js';
import {useLanding} from './useLanding.js';
import {useOpenedPush} from './useOpenedPush.js';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: palette.page,
    primary: palette.brand,
  },
};
const screenOptions = {headerShown: false};
const stackOptions = Platform.select({
  // A browser would lay the screen behind out anew on Back. screensBehind.css hides it instead.
  web: {
    ...screenOptions,
    presentation: 'transparentModal',
    contentStyle: {backgroundColor: palette.page},
  },
  default: screenOptions,
});
const renderTabBar = props => <TabBar {...props} />;

// Every tab is routed, so a link to any of them can ask for a sign-in.
// The bar shows only those of the person's role.
function Home() {
  const [firstTab] = tabsOf(useUser());
  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      backBehavior="initialRoute"
      screenOptions={screenOptions}
      tabBar={renderTabBar}>
      {tabNames.map(name => (
        <Tabs.Screen key={name} name={name} component={ScreenGate} />
      ))}
    </Tabs.Navigator>
  );
}

function Navigation() {
  const {t} = useTranslation();
  const serverUrl = useServerUrl();
  const linking = useMemo(() => linkingFor(serverUrl), [serverUrl]);
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  useLanding(navigation);
  useOpenedPush(isReady ? navigation : null);
  usePreloadedScreens(useUser()?.role);

  const formatter = options =>
    [options?.title, t('common.appName')].filter(Boolean).join(' · ');
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{formatter}}
      onReady={() => setReady(true)}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Home" component={Home} />
        {stackNames.map(name => (
          <Stack.Screen key={name} name={name} component={ScreenGate} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  return useSession().ready ? <Navigation /> : null;
}
