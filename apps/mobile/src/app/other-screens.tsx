// A signed-in user's screens beside the list. In a browser they are a script of their own.
export { AccountScreen } from '@/features/account/account-screen';
export { ActivityScreen, MachineActivityScreen } from '@/features/activity/activity-screen';
export { AddMachineScreen } from '@/features/add-machine/add-machine-screen';
export { AlertsScreen } from '@/features/alerts/alerts-screen';
export { MachineDetailScreen } from '@/features/machine-detail/machine-detail-screen';
export { MachineSettingsScreen } from '@/features/machine-settings/machine-settings-screen';
export { OilScreen } from '@/features/oil/oil-screen';
export { ScheduleScreen } from '@/features/schedule/schedule-screen';
export { GuestsScreen } from '@/features/sharing/guests-screen';
export { SharingScreen } from '@/features/sharing/sharing-screen';
