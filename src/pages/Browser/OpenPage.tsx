import { useIsFocused } from '@react-navigation/native';
import React, { useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButtonHandler from '@/components/controls/BackButtonHandler';
import type { WebViewHandle } from '@/types/adapters/browser';
import type { PageRequest } from '@/types/browser';

import AddressBar from './AddressBar';
import AddressEditor from './AddressEditor';
import DetectedMediaSheet from './DetectedMediaSheet';
import DownloadButton from './DownloadButton';
import PageView from './PageView';
import Toolbar from './Toolbar';
import { useDetectedMediaSheet } from './useDetectedMediaSheet';
import { useOneTapDownload } from './useOneTapDownload';
import { usePageNavigation } from './usePageNavigation';

interface OpenPageProps {
  request: PageRequest;
}

/** A web page with its bars and its sheet. Unmounting it discards all of their state. */
const OpenPage: React.FC<OpenPageProps> = ({ request }) => {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const webViewRef = useRef<WebViewHandle>(null);
  const { goBack, goForward, stopLoading } = usePageNavigation(webViewRef);
  const { openSheet, sheetProps } = useDetectedMediaSheet();
  const { requestDownload, cancelRequest, isAwaitingProbes } =
    useOneTapDownload(openSheet);
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  if (isEditingAddress && !isFocused) {
    setIsEditingAddress(false);
  }

  function openFullSheet(): void {
    cancelRequest();
    openSheet('ask');
  }

  return (
    <View style={styles.fill}>
      {isFocused && <BackButtonHandler onPress={goBack} />}
      <View
        aria-hidden={isEditingAddress}
        collapsable={false}
        style={styles.fill}
      >
        <AddressBar
          onEdit={() => setIsEditingAddress(true)}
          onStop={stopLoading}
        />
        {/* WKWebView keeps a focused field above the keyboard by itself. */}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          keyboardVerticalOffset={top}
          style={styles.fill}
        >
          <PageView
            webViewRef={webViewRef}
            request={request}
            onMediaLink={openFullSheet}
          />
        </KeyboardAvoidingView>
        <Toolbar onBack={goBack} onForward={goForward}>
          <DownloadButton
            isBusy={isAwaitingProbes}
            onPress={requestDownload}
            onLongPress={openFullSheet}
          />
        </Toolbar>
      </View>
      {isEditingAddress && (
        <AddressEditor onClose={() => setIsEditingAddress(false)} />
      )}
      {isFocused && <DetectedMediaSheet {...sheetProps} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default OpenPage;
