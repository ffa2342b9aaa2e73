import { describeProblem } from '@/utils/queue/describeProblem';

const FIELDS = [
  { key: 'opticalPowerDbm', label: 'Light level', inputType: 'optical_power', unit: 'dBm' },
  {
    key: 'dropType',
    label: 'Drop type',
    inputType: 'choice',
    options: [{ value: 'aerial', label: 'Aerial' }],
  },
];

it('names the serial of a device that left the stock', () => {
  const { reason } = describeProblem({ code: 'device_not_in_stock', serial: 'HWTC8A41F2C7' }, FIELDS);

  expect(reason).toBe('HWTC8A41F2C7 is no longer in stock.');
});

it('says "The device" when the problem has no serial', () => {
  const { reason } = describeProblem({ code: 'device_not_in_stock' }, FIELDS);

  expect(reason).toBe('The device is no longer in stock.');
});

it('names missing fields by their labels', () => {
  const errors = [{ field: 'fields.opticalPowerDbm' }, { field: 'fields.dropType' }];

  const { reason } = describeProblem({ code: 'required_field_missing', errors }, FIELDS);

  expect(reason).toBe('This task still needs “Light level”, “Drop type”.');
});

it('does not show the key of a field that the template lacks', () => {
  const { reason } = describeProblem(
    { code: 'invalid_field_value', errors: [{ field: 'fields.rootCause' }] },
    FIELDS,
  );

  expect(reason).toBe("What you entered for one of the fields wasn't accepted.");
});

it('formats both values of a conflict as the form shows them', () => {
  const conflict = { field: 'dropType', serverValue: 'aerial', submittedValue: '' };

  const { conflicts } = describeProblem({ code: 'field_conflict', conflicts: [conflict] }, FIELDS);

  expect(conflicts).toEqual([{ label: 'Drop type', serverValue: 'Aerial', submittedValue: 'Empty' }]);
});

it('gives a general reason and suggests a retry for a code from a newer server', () => {
  const description = describeProblem({ code: 'permit_required', detail: 'permitId is null.' }, FIELDS);

  expect(description).toEqual({ reason: 'Something went wrong at our end.', remedy: 'retry', conflicts: [] });
});
