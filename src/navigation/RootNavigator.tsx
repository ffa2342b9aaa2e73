import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { QueueToasts } from '@/components/queue/QueueToasts';
import { useTheme } from '@/hooks/useTheme';
import { OfflineQueueScreen } from '@/screens/queue/OfflineQueueScreen';
import { OntSwapScreen } from '@/screens/swap/OntSwapScreen';
import { TaskDetailScreen } from '@/screens/tasks/TaskDetailScreen';
import type { RootStackParams } from '@/types/navigation';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="OntSwap" component={OntSwapScreen} />
        <Stack.Screen name="OfflineQueue" component={OfflineQueueScreen} />
      </Stack.Navigator>
      <QueueToasts />
    </NavigationContainer>
  );
}
