import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue, type ReactElement } from 'react';
import { UploadRunner } from '@/components/attachments/UploadRunner';
import { RealtimeListener } from '@/components/events/RealtimeListener';
import { AccountRunner } from '@/components/queue/AccountRunner';
import { QueueToasts } from '@/components/queue/QueueToasts';
import { useTheme } from '@/hooks/useTheme';
import { TaskAttachmentsScreen } from '@/screens/attachments/TaskAttachmentsScreen';
import { OrderSearchScreen } from '@/screens/orders/OrderSearchScreen';
import { OrderStatusScreen } from '@/screens/orders/OrderStatusScreen';
import { OfflineQueueScreen } from '@/screens/queue/OfflineQueueScreen';
import { SubscriberAccountScreen } from '@/screens/subscribers/SubscriberAccountScreen';
import { OntSwapScreen } from '@/screens/swap/OntSwapScreen';
import { TaskDetailScreen } from '@/screens/tasks/TaskDetailScreen';
import { TenantScreen } from '@/screens/tenant/TenantScreen';
import { TextSubscriberScreen } from '@/screens/texts/TextSubscriberScreen';
import { NewTicketScreen } from '@/screens/tickets/NewTicketScreen';
import { TicketDetailScreen } from '@/screens/tickets/TicketDetailScreen';
import type { RootStackParams } from '@/types/navigation';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  // A sync, and loading and connecting the socket client, would delay the first screen.
  const hasRenderedOnce = useDeferredValue(true, false);

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="OntSwap" component={OntSwapScreen} />
        <Stack.Screen name="OfflineQueue" component={OfflineQueueScreen} />
        <Stack.Screen name="SubscriberAccount" component={SubscriberAccountScreen} />
        <Stack.Screen name="TextSubscriber" component={TextSubscriberScreen} />
        <Stack.Screen name="OrderSearch" component={OrderSearchScreen} />
        <Stack.Screen name="OrderStatus" component={OrderStatusScreen} />
        <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
        <Stack.Screen name="NewTicket" component={NewTicketScreen} />
        <Stack.Screen name="TaskAttachments" component={TaskAttachmentsScreen} />
        <Stack.Screen name="Tenant" component={TenantScreen} />
      </Stack.Navigator>
      <QueueToasts />
      {hasRenderedOnce && <AccountRunner />}
      {hasRenderedOnce && <RealtimeListener />}
      <UploadRunner />
    </NavigationContainer>
  );
}
