import { registerRootComponent } from 'expo';

import { createApp } from '@/index';

import { createPreviewAdapters } from './adapters/preview';
import { loadPreviewFileSystem } from './adapters/preview/fileSystem';
import { ignoreNativeDriverWarning } from './frame/ignoreNativeDriverWarning';
import { isWideWindow, renderPhoneFrame } from './frame/phoneFrame';

import './frame/phoneFrame.css';
import './frame/preview.css';

async function startPreviewApp(): Promise<void> {
  ignoreNativeDriverWarning();
  const fileSystem = await loadPreviewFileSystem();
  registerRootComponent(createApp(createPreviewAdapters(fileSystem)).App);
}

if (isWideWindow()) {
  renderPhoneFrame();
} else {
  void startPreviewApp();
}
