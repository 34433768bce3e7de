import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/rows';
import { t } from '@/lib/i18n';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

/** The first few rows of what may be thousands, so that a sheet's buttons stay in sight, and more on request. */
export function SomeRows<Item>({ items, row }: { items: Item[]; row: (item: Item) => ReactElement }) {
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <>
      <RowGroup>{items.slice(0, shown).map(row)}</RowGroup>
      {items.length > shown && (
        <Button variant="link" label={t('common.showMore')} onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </>
  );
}
