type OfMachine = { machineId: string };

export type Routes = {
  SignIn: undefined;
  Register: undefined;
  ResetPassword: { email: string } | undefined;
  MachineList: undefined;
  MachineDetail: OfMachine;
  Schedule: OfMachine;
  Oil: OfMachine;
  Sharing: OfMachine;
  MachineSettings: OfMachine;
  /** With a serial, that machine is paired again to change its Wi-Fi. */
  AddMachine: { serial: string } | undefined;
  Alerts: undefined;
  Activity: undefined;
  MachineActivity: OfMachine;
  Account: undefined;
  Guests: undefined;
};

declare global {
  // eslint-disable-next-line ts/no-namespace -- how React Navigation takes an app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line ts/consistent-type-definitions
    interface RootParamList extends Routes {}
  }
}
