export const SEED_EMAILS = {
  technician: 'sam@cedarvalley.example',
  otherTechnician: 'rosa@cedarvalley.example',
  office: 'noor@cedarvalley.example',
  otherTenantTechnician: 'jordan@prairielink.example',
};

/** External ids of the technician's tasks. */
export const SEED_TASKS = {
  completedInstall: 'WO-6994',
  startedAssignHardware: 'WO-7001',
  openInstall: 'WO-7004',
  openOntSwap: 'WO-7003',
  tomorrowInstall: 'WO-7010',
};

export const SEED_SERIALS = {
  stockOnt: 'HWTC8A41F2C7',
  stockRouter: 'GGC1UC0B71420',
  installedOnt: 'HWTC8A41E771',
  /** The ONT of the subscriber of `SEED_TASKS.openOntSwap`. */
  ontToSwap: 'ALCLB2F4190E',
};
