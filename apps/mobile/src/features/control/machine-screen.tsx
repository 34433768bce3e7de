import type { ComponentType } from 'react';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMachines } from '@/stores/machines/use-machines';

export type MachineProps = { entry: MachineEntry };

/** Makes a screen about one machine. If the machine is removed or access ends, it goes back to the list. */
export function machineScreen(Content: ComponentType<MachineProps>) {
  return function MachineScreen({ route }: { route: { params: { machineId: string } } }) {
    const navigation = useNavigation();
    const entry = useMachines(state => state.entries.get(route.params.machineId));
    useEffect(() => {
      if (!entry)
        navigation.dispatch(StackActions.popTo('MachineList'));
    }, [entry, navigation]);
    return entry ? <Content entry={entry} /> : null;
  };
}
