import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';
import { laterPart } from '@/components/ui/later-part';

export const otherScreens = laterPart(() => import('./other-screens.tsx'));

const InPage = ({ children }: { children: ReactNode }) => <Page>{children}</Page>;

export const AccountScreen = otherScreens.component('AccountScreen', InPage);
export const ActivityScreen = otherScreens.component('ActivityScreen', InPage);
export const AddMachineScreen = otherScreens.component('AddMachineScreen', InPage);
export const AlertsScreen = otherScreens.component('AlertsScreen', InPage);
export const GuestsScreen = otherScreens.component('GuestsScreen', InPage);
export const MachineActivityScreen = otherScreens.component('MachineActivityScreen', InPage);
export const MachineDetailScreen = otherScreens.component('MachineDetailScreen', InPage);
export const MachineSettingsScreen = otherScreens.component('MachineSettingsScreen', InPage);
export const OilScreen = otherScreens.component('OilScreen', InPage);
export const ScheduleScreen = otherScreens.component('ScheduleScreen', InPage);
export const SharingScreen = otherScreens.component('SharingScreen', InPage);
