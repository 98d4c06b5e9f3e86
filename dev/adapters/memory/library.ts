import type { FileSystem } from '@/types/adapters/fileSystem';
import type {
  DocumentPicker,
  LibraryAdapters,
  ShareSheet,
} from '@/types/adapters/library';

import type { ControlledDevice } from './device';
import { createMemoryGallery, type MemoryGallery } from './gallery';
import { createSystemScreen, type SystemScreen } from './systemScreen';

interface MemoryShareSheet extends ShareSheet {
  /** Each file as the recipient reads it when the sheet closes. */
  sharedFiles: { fileName: string; content: string }[];
}

interface MemoryDocumentPicker extends DocumentPicker {
  /** The file that the user picks; undefined models Cancel. */
  nextDocument?: { name: string; content: string | Uint8Array };
}

interface MemoryLibraryAdapters extends LibraryAdapters {
  shareSheet: MemoryShareSheet;
  documentPicker: MemoryDocumentPicker;
  gallery: MemoryGallery;
  systemScreen: SystemScreen;
}

function createMemoryShareSheet(
  fileSystem: FileSystem,
  systemScreen: SystemScreen,
): MemoryShareSheet {
  const sharedFiles: MemoryShareSheet['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(path) {
      await systemScreen.showScreen();
      sharedFiles.push({
        fileName: path.slice(path.lastIndexOf('/') + 1),
        content: await fileSystem.readText(path),
      });
    },
  };
}

function createMemoryDocumentPicker(
  systemScreen: SystemScreen,
): MemoryDocumentPicker {
  const picker: MemoryDocumentPicker = {
    async pickDocument() {
      await systemScreen.showScreen();
      if (!picker.nextDocument) {
        return undefined;
      }
      const { name, content } = picker.nextDocument;
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      return {
        name,
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
        deleteCopy() {},
      };
    },
  };
  return picker;
}

export function createMemoryLibraryAdapters(
  device: ControlledDevice,
): MemoryLibraryAdapters {
  const { fileSystem } = device;
  const systemScreen = createSystemScreen(device);
  return {
    frameExtractor: {
      saveFrame: async ({ timeMs, outputPath }) =>
        fileSystem.writeFile(outputPath, `frame at ${timeMs} ms`),
    },
    shareSheet: createMemoryShareSheet(fileSystem, systemScreen),
    documentPicker: createMemoryDocumentPicker(systemScreen),
    gallery: createMemoryGallery(fileSystem, systemScreen),
    systemScreen,
  };
}
