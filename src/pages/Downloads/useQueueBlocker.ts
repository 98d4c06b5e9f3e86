import { useAppSelector } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import type { QueueBlocker } from '@/services/downloads/queuePolicy';
import { selectQueueBlocker } from '@/store/downloads/queueSelectors';

export function useQueueBlocker(): QueueBlocker | undefined {
  const { platform } = useAdapters();
  return useAppSelector(state => selectQueueBlocker(state, platform));
}
