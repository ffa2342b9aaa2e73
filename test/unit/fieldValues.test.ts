import { rateOpticalPower, suggestNegativePower, toggleSign } from '@/utils/taskDetail/opticalPower';
import { findFieldValueError, listMissingFields, normalizeFieldValue } from '@/utils/tasks/fieldValues';
import type { TemplateField } from '@/types/api';

const acceptableRange = { min: -27, max: -8, margin: 2 };
const opticalPower: TemplateField = {
  key: 'opticalPowerDbm',
  label: 'Light level',
  inputType: 'optical_power',
  required: true,
  range: { min: -50, max: 10 },
  acceptableRange,
};
const location: TemplateField = {
  key: 'ontLocation',
  label: 'ONT location',
  inputType: 'text',
  required: false,
};

describe('normalizeFieldValue', () => {
  it.each([
    ['-19,4', '-19.4'],
    ['\u221219.4', '-19.4'],
    ['\u201319.4', '-19.4'],
    [' -19. ', '-19'],
    ['-,5', '-0.5'],
    ['+3', '3'],
    ['-', ''],
  ])('converts the number %j to %j', (input, expected) => {
    expect(normalizeFieldValue(opticalPower, input)).toBe(expected);
  });

  it('only trims text', () => {
    expect(normalizeFieldValue(location, ' Shelf 1,5 ')).toBe('Shelf 1,5');
  });
});

describe('findFieldValueError', () => {
  it.each([
    ['-50', undefined],
    ['10', undefined],
    ['', undefined],
    ['-50.1', 'out_of_range'],
    ['19.4', 'out_of_range'],
    ['1e1', 'not_a_number'],
    ['--5', 'not_a_number'],
    ['1,000', 'not_a_number'],
  ])('gives the input %j the error %s', (input, expected) => {
    expect(findFieldValueError(opticalPower, normalizeFieldValue(opticalPower, input))).toBe(expected);
  });

  it.each(['choice', 'yes_no'] as const)('refuses a value that a %s field does not offer', (inputType) => {
    const field = { ...location, inputType, options: [{ value: 'aerial', label: 'Aerial' }] };

    expect(findFieldValueError(field, 'buried')).toBe('not_an_option');
  });
});

describe('listMissingFields', () => {
  it('lists only the required fields that are empty', () => {
    expect(listMissingFields([opticalPower, location], {})).toEqual([opticalPower]);
  });

  it('counts zero as a value', () => {
    expect(listMissingFields([opticalPower], { opticalPowerDbm: '0' })).toEqual([]);
  });
});

describe('optical power', () => {
  it.each([
    [-27.1, 'out_of_range'],
    [-27, 'marginal'],
    [-25, 'marginal'],
    [-24.9, 'good'],
    [-8, 'good'],
    [-7.9, 'out_of_range'],
  ])('rates %d dBm as %s', (power, expected) => {
    expect(rateOpticalPower(power, acceptableRange)).toBe(expected);
  });

  it.each([
    ['', '-'],
    ['19.4', '-19.4'],
    ['\u221219.4', '19.4'],
  ])('toggles the sign of %j to give %j', (input, expected) => {
    expect(toggleSign(input)).toBe(expected);
  });

  it.each([
    ['19.4', -19.4],
    ['9', -9],
    ['-19.4', undefined],
    ['0', undefined],
    ['194', undefined],
  ])('suggests for %j the reading %s', (input, expected) => {
    expect(suggestNegativePower(opticalPower, input)).toBe(expected);
  });
});
