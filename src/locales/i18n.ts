import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import common from './en/common.json';
import dates from './en/dates.json';
import devices from './en/devices.json';
import navigation from './en/navigation.json';
import processes from './en/processes.json';
import queue from './en/queue.json';
import swap from './en/swap.json';
import taskDetail from './en/taskDetail.json';
import tasks from './en/tasks.json';

const translation = {
  account,
  common,
  dates,
  devices,
  navigation,
  processes,
  queue,
  swap,
  taskDetail,
  tasks,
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
