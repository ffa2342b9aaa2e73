import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createMemorySecureStorage } from '../../fakes/createMemorySecureStorage';
import { FakeDisk } from '../../fakes/FakeDisk';
import { createAccountScenario } from '../../support/factories/subscribers';
import { pressButton } from '../../support/homeSteps';
import { renderApp } from '../../support/renderApp';
import { openAccount, waitForSync } from '../../support/subscriberSteps';

const FINANCIAL_VALUES = { balanceCents: 918_273_645, lastPaymentAt: '2011-03-17T18:05:06.000Z' };
const FINANCIAL_PATTERN = /balanceCents|lastPaymentAt|918273645|9,182,736|2011-03-17|Mar 17/;

const disk = new FakeDisk();

afterAll(() => disk.removeFiles());

/** Records every write, because a value that is stored and then removed has still reached the disk. */
function createRecordingStorage() {
  const secureStorage = createMemorySecureStorage();
  const setSecureItem = jest.spyOn(secureStorage, 'setItem');
  const statements = [];

  async function openSqliteConnection(databaseName) {
    const connection = await disk.openSqliteConnection(databaseName);
    const recordCall =
      (method) =>
      (...parameters) => {
        statements.push(parameters);
        return connection[method](...parameters);
      };
    return { ...connection, execute: recordCall('execute'), query: recordCall('query') };
  }

  const getWrites = () => ({
    sqlite: JSON.stringify(statements),
    // The mock's other write methods call these two.
    asyncStorage: JSON.stringify([AsyncStorage.multiSet.mock.calls, AsyncStorage.multiMerge.mock.calls]),
    secureStorage: JSON.stringify(setSecureItem.mock.calls),
  });
  return { services: { secureStorage, openSqliteConnection }, getWrites };
}

it.each([
  { role: 'technician', isAllowed: false, loadedText: 'Fiber 1 Gig' },
  { role: 'technician', isAllowed: true, loadedText: '$9,182,736.45' },
  { role: 'office', isAllowed: false, loadedText: '$9,182,736.45' },
  { role: 'admin', isAllowed: false, loadedText: '$9,182,736.45' },
])(
  'stores no financial field for role $role with technician access $isAllowed',
  async ({ role, isAllowed, loadedText }) => {
    const tenant = { technicianFinancialAccessEnabled: isAllowed };
    const { user, subscriber } = await createAccountScenario({ role, tenant, subscriber: FINANCIAL_VALUES });
    const { services, getWrites } = createRecordingStorage();
    await renderApp({ user, services });
    await waitForSync();

    await openAccount();
    await screen.findByText(loadedText);
    await pressButton('Text subscriber');
    await pressButton('On my way');
    await pressButton('Back');
    await pressButton(/SO-10482/);
    await screen.findByText('Linked tasks · 1');

    const writes = getWrites();
    expect(writes).toEqual({
      sqlite: expect.stringContaining('openedAccountIds'),
      asyncStorage: expect.stringContaining(subscriber.id),
      secureStorage: expect.stringContaining(user.id),
    });
    expect(JSON.stringify(writes)).not.toMatch(FINANCIAL_PATTERN);
  },
);
