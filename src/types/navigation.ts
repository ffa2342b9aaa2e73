import type { NavigationProp, NavigationState, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParams = {
  Tasks: undefined;
  Subscribers: undefined;
  Events: undefined;
  Tickets: undefined;
  More: undefined;
};

/** `editedSequenceNumber` opens a screen on the input of that failed process, which its submit replaces. */
export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  TaskDetail: { taskId: string; editedSequenceNumber?: number };
  OntSwap: { taskId: string; editedSequenceNumber?: number };
  OfflineQueue: undefined;
  SubscriberAccount: { subscriberId: string };
  TextSubscriber: { subscriberId: string; taskId?: string };
  OrderSearch: undefined;
  OrderStatus: { orderId: string };
  TicketDetail: { ticketId: string; tab?: 'details' | 'notes' | 'attachments' };
  NewTicket: { subscriberId?: string; editedSequenceNumber?: number };
  TaskAttachments: { taskId: string };
  Tenant: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

/** The part of `useNavigation()` that code outside components uses. */
export type RootNavigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate' | 'dispatch'> & {
  getState(): NavigationState | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
