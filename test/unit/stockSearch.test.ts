import fc from 'fast-check';
import { searchStock } from '@/database/stockQueries';
import { rankDevices } from '@/utils/devices/rankDevices';
import rankingCases from '../../server/test/device-ranking-cases.json';
import { buildDevice, openStockCache } from '../support/stockCache';

const listSerials = (devices) => devices.map((device) => device.serial);

async function searchSerials(devices, query, limit = 20) {
  const database = await openStockCache(devices);
  const matches = await database.read((sql) => searchStock(sql, query, limit));
  await database.close();
  return listSerials(matches);
}

it.each(rankingCases)('$name', async ({ devices, query, expectedSerials }) => {
  expect(await searchSerials(devices.map(buildDevice), query)).toEqual(expectedSerials);
});

it('gives the first results of the full ranking when it reaches the limit', async () => {
  const values = fc.stringMatching(/^[abAB]{1,5}$/);
  const stocks = fc.uniqueArray(
    fc.record({ serial: values, model: values, kind: fc.constantFrom('ONT', 'router', 'STB') }),
    {
      selector: ({ serial }) => serial.toLowerCase(),
      minLength: 15,
    },
  );
  const property = fc.asyncProperty(stocks, fc.constantFrom('a', 'B', 'ab'), async (stock, query) => {
    const devices = stock.map(buildDevice);

    expect(await searchSerials(devices, query, 3)).toEqual(
      listSerials(rankDevices(devices, query)).slice(0, 3),
    );
  });

  await fc.assert(property, { seed: 20270110, numRuns: 50 });
});

it('ranks a device in stock above an installed one that matches as closely', () => {
  const devices = [buildDevice({ serial: 'A', state: 'installed' }), buildDevice({ serial: 'B' })];

  expect(listSerials(rankDevices(devices, 'HG8'))).toEqual(['B', 'A']);
});

it('matches the account number of an installed device', () => {
  const devices = [{ ...buildDevice({ serial: 'A' }), accountNo: '100233' }, buildDevice({ serial: 'B' })];

  expect(listSerials(rankDevices(devices, '1002'))).toEqual(['A']);
});
