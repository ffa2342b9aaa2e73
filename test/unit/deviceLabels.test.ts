import { findStockMatch } from '@/database/stockQueries';
import { parseLabel } from '@/utils/devices/parseLabel';
import { buildDevice, openStockCache } from '../support/stockCache';

const MAX_LENGTH = 100;
const PON_SPELLINGS = ['485754431A2B3C4D', ' hwtc1a2b3c4d\r\n', 'HWTC-1A2B3C4D', 'SN: HWTC1A2B3C4D'];

async function findScannedSerial(payload, stock) {
  const database = await openStockCache(stock.map(buildDevice));
  const match = await database.read((sql) => findStockMatch(sql, parseLabel(payload, MAX_LENGTH)));
  await database.close();
  return match?.device.serial;
}

it.each(PON_SPELLINGS)('finds the serial HWTC1A2B3C4D from %j', async (payload) => {
  expect(await findScannedSerial(payload, [{ serial: 'HWTC1A2B3C4D' }])).toBe('HWTC1A2B3C4D');
});

it.each(PON_SPELLINGS)('finds the PON serial HWTC1A2B3C4D from %j', async (payload) => {
  expect(await findScannedSerial(payload, [{ serial: 'A1', ponSerial: 'HWTC1A2B3C4D' }])).toBe('A1');
});

it('finds a serial stored as 16 hex digits from its vendor spelling', async () => {
  expect(await findScannedSerial('ALCLB0C1D2E3', [{ serial: '414C434CB0C1D2E3' }])).toBe('414C434CB0C1D2E3');
});

it.each(['00:00:5e:00:53:a1', '00-00-5E-00-53-A1', '0000.5e00.53a1', 'MAC: 00:00:5E:00:53:A1'])(
  'finds a MAC address from %s',
  async (payload) => {
    expect(await findScannedSerial(payload, [{ serial: 'A1', macAddress: '00005E0053A1' }])).toBe('A1');
  },
);

it('prefers a serial to an equal MAC address', async () => {
  const stock = [{ serial: '1', macAddress: '372099000123' }, { serial: '372099000123' }];

  expect(await findScannedSerial('372099000123', stock)).toBe('372099000123');
});

it('prefers the unconverted spelling when both are serials', async () => {
  const stock = [{ serial: '485754431A2B3C4D' }, { serial: 'HWTC1A2B3C4D' }];

  expect(await findScannedSerial('HWTC1A2B3C4D', stock)).toBe('HWTC1A2B3C4D');
});

it.each([
  '[)>\x1e06\x1dP34000001\x1dS030ABC6TG4000001\x1e\x04',
  '[)><RS>06<GS>P34000001<GS>S030ABC6TG4000001<RS><EOT>',
])('finds the serial, not the part number, of the format 06 payload %j', async (payload) => {
  const stock = [{ serial: '34000001' }, { serial: '030ABC6TG4000001' }];

  expect(await findScannedSerial(payload, stock)).toBe('030ABC6TG4000001');
});

it('finds the serial in a QR code with several captioned values', async () => {
  const payload = 'MODEL:HG8245H;SN:HWTC1A2B3C4D;MAC:00005E0053A1';

  expect(await findScannedSerial(payload, [{ serial: 'HWTC1A2B3C4D' }])).toBe('HWTC1A2B3C4D');
});

it('keeps the leading S of a serial', async () => {
  const stock = [{ serial: 'MBS0A1B2C3D' }, { serial: 'SMBS0A1B2C3D' }];

  expect(await findScannedSerial('SMBS0A1B2C3D', stock)).toBe('SMBS0A1B2C3D');
});

it('keeps a leading zero', async () => {
  expect(await findScannedSerial('012345', [{ serial: '12345' }, { serial: '012345' }])).toBe('012345');
});

it.each([
  ['a part number', '3FE49331AAAB'],
  ['a truncated read', 'HWTC1A2B3C4'],
  ['a Wi-Fi payload', 'WIFI:T:WPA;S:Example;P:example-only;;'],
])('finds nothing for %s', async (_, payload) => {
  expect(await findScannedSerial(payload, [{ serial: 'HWTC1A2B3C4D' }])).toBeUndefined();
});
