import type { TaskType } from '../tasks/tasks.schemas.js';
import type { TemplateField } from './task-templates.schemas.js';

/** The acceptable range is that of a GPON class B+ receiver. */
const OPTICAL_POWER = {
  key: 'opticalPowerDbm',
  label: 'Light level at the ONT',
  inputType: 'optical_power',
  unit: 'dBm',
  range: { min: -50, max: 10 },
  acceptableRange: { min: -27, max: -8, margin: 2 },
} as const;

const DATA_RATE = { inputType: 'number', unit: 'Mbps', range: { min: 0, max: 100_000 } } as const;

const DROP_TYPE: Omit<TemplateField, 'required'> = {
  key: 'dropType',
  label: 'Drop type',
  inputType: 'choice',
  options: [
    { value: 'aerial', label: 'Aerial' },
    { value: 'buried', label: 'Buried' },
    { value: 'conduit', label: 'Conduit' },
  ],
};

export const DEFAULT_TEMPLATE_FIELDS: Record<TaskType, TemplateField[]> = {
  install: [
    { ...OPTICAL_POWER, required: true },
    { ...DATA_RATE, key: 'downloadMbps', label: 'Download', required: true },
    { ...DATA_RATE, key: 'uploadMbps', label: 'Upload', required: false },
    { ...DROP_TYPE, required: true },
    {
      key: 'ontLocation',
      label: 'ONT location',
      inputType: 'text',
      required: true,
      placeholder: 'Garage, basement, hallway…',
    },
    { key: 'terminalPort', label: 'Terminal and port', inputType: 'text', required: false },
  ],
  repair: [
    {
      key: 'rootCause',
      label: 'Cause',
      inputType: 'choice',
      required: true,
      options: [
        { value: 'drop_cut', label: 'Drop cut' },
        { value: 'connector', label: 'Connector' },
        { value: 'splice', label: 'Splice' },
        { value: 'ont', label: 'ONT' },
        { value: 'power', label: 'Power' },
        { value: 'router', label: 'Router' },
        { value: 'upstream', label: 'Upstream' },
        { value: 'no_fault_found', label: 'No fault found' },
      ],
    },
    { key: 'resolution', label: 'Work done', inputType: 'text', required: true, multiline: true },
    { key: 'serviceRestored', label: 'Service restored', inputType: 'yes_no', required: true },
    { ...OPTICAL_POWER, label: 'Light level after', required: false },
  ],
  survey: [
    {
      key: 'serviceability',
      label: 'Serviceability',
      inputType: 'choice',
      required: true,
      options: [
        { value: 'serviceable', label: 'Serviceable' },
        { value: 'needs_construction', label: 'Needs construction' },
        { value: 'not_serviceable', label: 'Not serviceable' },
      ],
    },
    { ...DROP_TYPE, required: false },
    {
      key: 'dropLengthMeters',
      label: 'Estimated drop length',
      inputType: 'number',
      required: false,
      unit: 'm',
      range: { min: 0, max: 10_000 },
    },
    { key: 'hazards', label: 'Hazards', inputType: 'text', required: false, multiline: true },
  ],
  assign_hardware: [],
  ont_swap: [
    {
      key: 'swapReason',
      label: 'Reason',
      inputType: 'text',
      required: false,
      placeholder: 'No power, no light, upgrade…',
    },
    { ...OPTICAL_POWER, required: false },
  ],
};
