import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SessionManager } from '@/services/session/SessionManager';
import { listAttachmentViews } from '@/services/uploads/attachmentViews';
import { createMemorySecureStorage } from '../fakes/createMemorySecureStorage';
import { FakeDisk } from '../fakes/FakeDisk';
import { FakeFileStorage } from '../fakes/FakeFileStorage';
import { FakeMediaPicker } from '../fakes/FakeMediaPicker';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { createSession, createTask, createTenantWithTechnician } from '../support/factories';
import { createFaultScope } from '../support/testServer';

const phones = [];

afterEach(async () => {
  for (const phone of phones.splice(0).reverse()) await phone.dispose();
  await AsyncStorage.clear();
});

/** The app's services against the test server, with no screens and no timer. */
class Phone {
  readonly faultScope = createFaultScope();
  readonly network = new FakeNetwork(this.faultScope.apiUrl);
  readonly disk = new FakeDisk();
  readonly fileStorage = new FakeFileStorage();
  readonly mediaPicker = new FakeMediaPicker();
  private readonly services = {
    apiUrl: this.faultScope.apiUrl,
    generateId: randomUUID,
    openSqliteConnection: this.disk.openSqliteConnection,
    secureStorage: createMemorySecureStorage(),
    fileStorage: this.fileStorage,
    mediaPicker: this.mediaPicker,
  };
  sessionManager = new SessionManager(this.services);

  constructor(public parent) {}

  get account() {
    return this.sessionManager.state.getValue().account;
  }

  async signIn(user) {
    await this.sessionManager.startSession(await createSession(user));
  }

  async restart() {
    this.disk.killConnections();
    this.account.api.close();
    this.sessionManager = new SessionManager(this.services);
    await this.sessionManager.restoreSession();
  }

  async addFiles(...files) {
    const { attachmentImporter } = this.account;
    this.mediaPicker.nextFiles = files;
    return attachmentImporter.importFiles(
      this.parent,
      await attachmentImporter.pickFiles(this.parent, 'gallery'),
    );
  }

  async addFilesOffline(...files) {
    this.network.setConnected(false);
    const result = await this.addFiles(...files);
    await this.account.sendChanges();
    return result;
  }

  /** Connects, drains the queue, and tries each upload once. */
  async sendAll() {
    this.network.setConnected(true);
    await this.account.processor.drainQueue();
    await this.account.uploadWorker.sendUploads();
  }

  listAttachments() {
    return this.account.database.read((sql) => listAttachmentViews(sql, this.parent));
  }

  async downloadFromServer({ id }) {
    const { bytes } = await this.account.api.requestBytes({
      method: 'GET',
      path: `/attachments/${id}/content`,
    });
    return Buffer.from(bytes);
  }

  /** Replaces `fetch` for the tus PATCH requests with `intercept(options, sendRequest)`. */
  interceptChunks(intercept) {
    const networkFetch = globalThis.fetch;
    globalThis.fetch = (url, options) =>
      options?.method === 'PATCH' && String(url).endsWith('/upload')
        ? intercept(options, (changes) => networkFetch(url, { ...options, ...changes }))
        : networkFetch(url, options);
    return () => (globalThis.fetch = networkFetch);
  }

  async dispose() {
    await this.account?.stop();
    this.disk.killConnections();
    this.disk.removeFiles();
    this.network.restoreFetch();
  }
}

async function openPhone(user, parent) {
  const phone = new Phone(parent);
  phones.push(phone);
  await phone.signIn(user);
  return phone;
}

export async function openPhoneWithTask(taskValues = {}) {
  const { tenant, technician } = await createTenantWithTechnician();
  const task = await createTask(technician, taskValues);
  const phone = await openPhone(technician, { type: 'task', id: task.id });
  await phone.account.synchronizer.syncRecords();
  return { phone, tenant, technician, task };
}
