import { can } from '@garson/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSession } from '../session/useSession';
import { CoveredEdge, useTwoPanes } from '../ui';
import type { TabParams } from './routes';
import { tabs } from './screens';
import { TabBar } from './TabBar';

const Navigator = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const { role } = useSession().user;
  const rail = useTwoPanes();
  const edge = rail ? 'left' : 'bottom';
  const allowed = tabs.filter((tab) => can(role, tab.permission));
  return (
    <CoveredEdge value={edge}>
      <Navigator.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: edge }}
        tabBar={({ state, navigation }) => (
          <TabBar tabs={allowed} current={state.index} rail={rail} onSelect={(tab) => navigation.navigate(tab.name)} />
        )}
      >
        {allowed.map(({ name, component }) => (
          <Navigator.Screen key={name} name={name} component={component} />
        ))}
      </Navigator.Navigator>
    </CoveredEdge>
  );
}
