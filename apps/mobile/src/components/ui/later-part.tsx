import type { ComponentType, ReactNode } from 'react';
import { Fragment, useEffect } from 'react';
import { create } from 'zustand';
import { announce } from '@/lib/announce';
import { t } from '@/lib/i18n';
import { Banner } from './banner';
import { Button } from './button';
import { Skeleton } from './skeleton';

type Problem = 'notLoaded' | 'outdated';

/** An upgrade takes the scripts of the release before it away. Expo's error names the one that it asked for. */
async function problemOf({ request }: { request: string }): Promise<Problem> {
  const answer = await fetch(request, { method: 'HEAD' }).catch(() => undefined);
  return answer?.status === 404 ? 'outdated' : 'notLoaded';
}

function ProblemBanner({ problem, retry }: { problem: Problem; retry: () => void }) {
  const text = t(`common.${problem}`);
  useEffect(() => announce(text), [text]);
  return (
    <Banner kind="warn" text={text}>
      {problem === 'outdated'
        ? <Button variant="link" label={t('common.reload')} onPress={() => window.location.reload()} />
        : <Button variant="link" label={t('common.retry')} onPress={retry} />}
    </Banner>
  );
}

/** For the web build: a module of components that is fetched after the list. */
export function laterPart<Module>(fetchModule: () => Promise<Module>) {
  const usePart = create<{ module?: Module; problem?: Problem }>(() => ({}));

  function load(): void {
    if (usePart.getState().module)
      return;
    usePart.setState({ problem: undefined });
    fetchModule().then(
      module => usePart.setState({ module }),
      async error => usePart.setState({ problem: await problemOf(error) }),
    );
  }

  /** One of them. Until it is there, `Frame` holds a skeleton, or what went wrong. */
  function component<Name extends keyof Module>(name: Name, Frame: ComponentType<{ children: ReactNode }> = Fragment) {
    function Later(props: object) {
      const { module, problem } = usePart();
      const Loaded = module?.[name] as ComponentType | undefined;
      useEffect(load, []);
      return Loaded
        ? <Loaded {...props} />
        : <Frame>{problem ? <ProblemBanner problem={problem} retry={load} /> : <Skeleton />}</Frame>;
    }
    return Later as Module[Name];
  }

  return { load, component };
}
