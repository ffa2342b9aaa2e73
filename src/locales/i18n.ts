import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import attachments from './en/attachments.json';
import common from './en/common.json';
import dates from './en/dates.json';
import devices from './en/devices.json';
import events from './en/events.json';
import navigation from './en/navigation.json';
import orders from './en/orders.json';
import processes from './en/processes.json';
import queue from './en/queue.json';
import sso from './en/sso.json';
import subscribers from './en/subscribers.json';
import swap from './en/swap.json';
import taskDetail from './en/taskDetail.json';
import tasks from './en/tasks.json';
import tenant from './en/tenant.json';
import texts from './en/texts.json';
import tickets from './en/tickets.json';

const translation = {
  account,
  attachments,
  common,
  dates,
  devices,
  events,
  navigation,
  orders,
  processes,
  queue,
  sso,
  subscribers,
  swap,
  taskDetail,
  tasks,
  tenant,
  texts,
  tickets,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
