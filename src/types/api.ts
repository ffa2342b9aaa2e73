import type { components } from './api.generated';

/** The named schemas of the server's OpenAPI file. */
export type Schemas = components['schemas'];

export type Device = Schemas['Device'];
export type Note = Schemas['Note'];
export type Problem = Schemas['Problem'];
export type Profile = Schemas['Profile'];
export type Task = Schemas['Task'];
export type TaskSummary = Schemas['TaskSummary'];
export type TemplateField = Schemas['TemplateField'];
export type Tenant = Schemas['Tenant'];
export type User = Schemas['User'];
