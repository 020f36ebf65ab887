export const storageKeys = {
  language: 'language',
  deviceId: 'deviceId',
  /** Set from before a sign-in writes anything until the sign-out's clean-up has finished. */
  employeeId: 'employeeId',
  demoMode: 'demoMode',
};
