import type { Setting } from '@scent/core';
import type { Draft, DraftField } from '../timer-draft';
import type { Scene } from '../timer-preview';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { clockOf } from '@/lib/wall-clock';
import { useControl, useMachines } from '@/stores/machines/use-machines';
import { readDraft } from '../timer-draft';
import { takersOf, timerSetting } from '../timer-preview';

/** Like the kit's forms, it tells what is wrong on submit, and from then on with each edit. */
export function useTimerForm(machineIds: string[], onSet: (machineIds: string[], setting: Setting) => void) {
  const control = useControl();
  const machines = useMachines(useShallow(({ entries }) => machineIds.flatMap(id => entries.get(id)?.shown ?? [])));
  const able = machines.filter(({ hasTimers }) => hasTimers);
  const scene: Scene = { machines, clock: clockOf(able), now: useMachines(state => state.now) };
  const [draft, setDraft] = useState<Draft>(() => (
    { kind: 'pause', level: Math.max(1, ...able.map(({ intensity }) => intensity)), startTime: '', endTime: '' }
  ));
  const [refusedAt, setRefusedAt] = useState<number>();
  const reading = readDraft(draft, scene.clock, Math.max(scene.now, refusedAt ?? 0));

  function submit() {
    const now = control.now();
    const meant = readDraft(draft, scene.clock, now);
    if ('timer' in meant)
      onSet(takersOf(machines, meant.timer).map(({ id }) => id), timerSetting(meant.timer));
    else
      setRefusedAt(now);
  }

  const problem = refusedAt !== undefined && 'field' in reading ? reading : undefined;
  return {
    scene,
    able,
    draft,
    change: (fields: Partial<Draft>) => setDraft(last => ({ ...last, ...fields })),
    meant: 'timer' in reading ? reading : undefined,
    errorOf: (field: DraftField) => (problem?.field === field ? problem.message : undefined),
    submit,
  };
}

export type TimerForm = ReturnType<typeof useTimerForm>;
