import { useCallback, useState } from 'react';
import { z } from 'zod';
import { accountStorage, stored } from '@/lib/storage';

const saved = stored(accountStorage, 'unfolded-sections', z.array(z.string()));

/** The sections that the user has unfolded. They stay so across a restart. */
export function useUnfolded() {
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(() => new Set(saved.read()));
  const toggleFold = useCallback((section: string) => {
    const next = new Set(saved.read());
    if (!next.delete(section))
      next.add(section);
    saved.write([...next]);
    setUnfolded(next);
  }, []);
  return { unfolded, toggleFold };
}
