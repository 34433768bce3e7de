import type { Setting } from '@scent/core';
import type { ListView } from '../hooks/use-list-view';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl } from '@/stores/machines/use-machines';
import { scopeText } from '../wording';
import { ActionBar } from './action-bar';

/** All on and All off. They address the machines in view, and say so whenever those aren't all. */
export function GroupActions({ view }: { view: ListView }) {
  const control = useControl();
  const count = view.shownIds.length;
  const scope = scopeText(view);

  function apply(setting: Setting) {
    control.setGroup(view.shownIds, setting);
    tick();
  }

  return (
    <ActionBar
      labels={{ on: t('group.allOn', { count }), off: t('group.allOff', { count }) }}
      caption={scope && t('group.scope', { scope, count, total: view.allIds.length })}
      disabled={count === 0}
      onSet={apply}
    />
  );
}
