import { useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '@/hooks/redux';
import { useToast } from '@/hooks/useToast';
import { getVariantLabel } from '@/services/downloads/getVariantLabel';
import { BLOCKER_LABELS } from '@/services/downloads/text/progressText';
import {
  downloadFromPage,
  type PageDownloadOutcome,
  type PageDownloadRequest,
} from '@/store/browser/downloadFromPage';
import { joinMetadata } from '@/utils/format';
import { playHaptic } from '@/utils/haptics';

const MESSAGES_BY_OUTCOME: Record<PageDownloadOutcome, string> = {
  started: 'Download started',
  started_private: 'Saving to Locker',
  offline: BLOCKER_LABELS.offline,
  wifi: BLOCKER_LABELS.wifi,
  suspension: 'Download queued',
  no_space: 'Not enough space',
};

/** Returns a function that queues a download and confirms it with a haptic and a toast. */
export function useStartDownload(): (request: PageDownloadRequest) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return request => {
    const outcome = dispatch(downloadFromPage(request));
    const tone = outcome === 'no_space' ? 'error' : 'success';
    playHaptic(tone);
    showToast({
      tone,
      message: joinMetadata(
        MESSAGES_BY_OUTCOME[outcome],
        getVariantLabel(request.variant),
      ),
      action: {
        label: 'View',
        onPress: () =>
          navigation.navigate('Home', { screen: 'Downloads' }, { pop: true }),
      },
    });
  };
}
