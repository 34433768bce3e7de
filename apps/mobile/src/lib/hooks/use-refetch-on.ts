import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Fetches a query again once `stamp` has changed. It waits for a fetch under way, which may have started before the
 * change, so a burst costs two. A screen that is covered catches up when it returns.
 */
export function useRefetchOn(stamp: unknown, { refetch, isFetching }: { refetch: () => unknown; isFetching: boolean }) {
  const fetchedForRef = useRef(stamp);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || isFetching || fetchedForRef.current === stamp)
      return;
    fetchedForRef.current = stamp;
    void refetch();
  }, [stamp, focused, isFetching, refetch]);
}
