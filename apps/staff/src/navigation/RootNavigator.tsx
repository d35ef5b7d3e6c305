import { can } from '@garson/domain';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useDeferredValue, useEffect, useMemo } from 'react';
import { useSession } from '../session/useSession';
import { useColors } from '../ui';
import { linking } from './linking';
import type { StackParams } from './routes';
import { stackScreens, tabs, watchers } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const PRELOAD_AFTER_MS = 1500;

/** They show nothing at first, so they start once the first screen has been drawn. */
function Watchers(): ReactElement[] {
  const { role } = useSession().user;
  return useDeferredValue(watchers, []).flatMap(({ permission, component: Watcher }, index) =>
    can(role, permission) ? [<Watcher key={index} />] : [],
  );
}

/** The screens of whoever is signed in. */
export function RootNavigator(): ReactElement {
  const { role } = useSession().user;
  const { desk } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: desk } }), [desk]);
  const serves = can(role, 'serve');

  // Once the first screen is up, fetch the others' code while there is still a connection to fetch it over.
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const { permission, component } of [...tabs, ...stackScreens]) {
        if (can(role, permission)) component.preload?.();
      }
    }, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [role]);

  return (
    <NavigationContainer key={role} theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={serves ? 'Tabs' : 'Kitchen'} screenOptions={{ headerShown: false }}>
        {serves && <Stack.Screen name="Tabs" component={Tabs} />}
        {stackScreens
          .filter(({ permission }) => can(role, permission))
          .map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
      <Watchers />
    </NavigationContainer>
  );
}
