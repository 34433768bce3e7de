import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { t } from '@/lib/i18n';

type Query = { isPending: boolean; error: Error | null; refetch: () => unknown };

/** A skeleton while a query first loads, and its error with a retry if it fails. */
export function QueryStatus({ query }: { query: Query }) {
  if (query.error) {
    return (
      <Banner kind="warn" text={query.error.message}>
        <Button variant="link" label={t('common.retry')} onPress={query.refetch} />
      </Banner>
    );
  }
  return query.isPending ? <Skeleton /> : null;
}
