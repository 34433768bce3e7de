import { View } from 'react-native';
import { t } from '@/lib/i18n';
import { Pulse } from './motion';

/** Grey blocks where content is about to be. */
export function Skeleton({ blocks = 3, height = 72 }: { blocks?: number; height?: number }) {
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {Array.from({ length: blocks }, (_, block) => (
          <View key={block} className="rounded-2xl bg-fill" style={{ height }} />
        ))}
      </View>
    </Pulse>
  );
}
