import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import { MoreScreen } from '@/screens/account/MoreScreen';
import { EventListScreen } from '@/screens/events/EventListScreen';
import { SubscriberSearchScreen } from '@/screens/subscribers/SubscriberSearchScreen';
import { TaskListScreen } from '@/screens/tasks/TaskListScreen';
import { TicketListScreen } from '@/screens/tickets/TicketListScreen';
import { isWaiting } from '@/services/queue/queueRules';
import type { HomeTabParams } from '@/types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<HomeTabParams>();

function buildTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> };
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const waitingCount = useUnsentChanges()?.filter(isWaiting).length;

  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Tasks"
        component={TaskListScreen}
        options={buildTabOptions(t('navigation.tasks'), ClipboardCheck)}
      />
      <Tabs.Screen
        name="Subscribers"
        component={SubscriberSearchScreen}
        options={buildTabOptions(t('navigation.subscribers'), Users)}
      />
      <Tabs.Screen
        name="Events"
        component={EventListScreen}
        options={buildTabOptions(t('navigation.events'), Activity)}
      />
      <Tabs.Screen
        name="Tickets"
        component={TicketListScreen}
        options={buildTabOptions(t('navigation.tickets'), Ticket)}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={{
          ...buildTabOptions(t('navigation.more'), LayoutGrid),
          tabBarBadge: waitingCount || undefined,
        }}
      />
    </Tabs.Navigator>
  );
}
