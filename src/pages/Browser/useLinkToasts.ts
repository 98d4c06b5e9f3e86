import { useNavigation } from '@react-navigation/native';

import type { ToastContent } from '@/components/overlays/Toast';
import { useAppDispatch } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import { pageRequested } from '@/store/browser/slice';
import { joinMetadata } from '@/utils/format';
import { getDisplayHost } from '@/utils/url';

interface LinkToasts {
  offerPopUp(url: string): void;
  offerOtherApp(url: string): void;
  reportBlockedLink(): void;
  reportUnsupportedFile(): void;
}

/** Returns the toasts for links that did not open. A page cannot show one over another screen. */
export function useLinkToasts(): LinkToasts {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { appLinks } = useAdapters();
  const showToast = useToast();

  function showPageToast(content: ToastContent): void {
    if (navigation.isFocused()) {
      showToast(content);
    }
  }

  function openInOtherApp(url: string): void {
    appLinks.openInOtherApp(url).catch(() =>
      showToast({
        tone: 'error',
        message: 'No app on this phone can open that link.',
      }),
    );
  }

  return {
    offerPopUp: url =>
      showPageToast({
        message: joinMetadata('Pop-up blocked', getDisplayHost(url)),
        action: { label: 'Open', onPress: () => dispatch(pageRequested(url)) },
      }),
    offerOtherApp: url =>
      showPageToast({
        message: 'This page wants to open another app.',
        action: { label: 'Open', onPress: () => openInOtherApp(url) },
      }),
    reportBlockedLink: () =>
      showPageToast({ message: 'The ad blocker stopped that link.' }),
    reportUnsupportedFile: () =>
      showPageToast({
        tone: 'error',
        message: 'That link has no video or audio that Reelkeep can save.',
      }),
  };
}
