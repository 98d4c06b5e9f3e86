import type { DeviceAdapters } from '@/types/adapters/device';
import type { FileSystem } from '@/types/adapters/fileSystem';
import type {
  FrameRequest,
  LibraryAdapters,
  PickedDocument,
  PickedVideo,
} from '@/types/adapters/library';

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', ...options });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function saveFrame(
  fileSystem: FileSystem,
  { videoPath, timeMs, maxSize, outputPath }: FrameRequest,
): Promise<void> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onloadeddata = () => (video.currentTime = timeMs / 1000);
    video.onseeked = resolve;
    video.onerror = reject;
    video.src = fileSystem.getUri(videoPath);
  });
  const { videoWidth, videoHeight } = video;
  const scale = Math.min(1, maxSize / Math.max(videoWidth, videoHeight));
  const canvas = new OffscreenCanvas(videoWidth * scale, videoHeight * scale);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  const image = await canvas.convertToBlob({ type: 'image/jpeg' });
  fileSystem.writeFile(outputPath, await readBlob(image));
}

async function pickDocument(): Promise<PickedDocument | undefined> {
  const file = (await chooseFiles()).at(0);
  return (
    file && {
      name: file.name,
      sizeBytes: file.size,
      readBytes: () => readBlob(file),
      deleteCopy() {},
    }
  );
}

async function pickVideos(
  fileSystem: FileSystem,
  outputDirectory: string,
): Promise<PickedVideo[]> {
  const files = await chooseFiles({ accept: 'video/*', multiple: true });
  return Promise.all(
    files.map(async (file, index) => {
      const path = `${outputDirectory}/${index}.mp4`;
      fileSystem.writeFile(path, await readBlob(file));
      return {
        path,
        info: {},
        original: { fileName: file.name, sizeBytes: file.size },
      };
    }),
  );
}

function downloadFile(fileSystem: FileSystem, path: string): void {
  const link = document.createElement('a');
  link.href = fileSystem.getUri(path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

/** Pickers are file inputs, and sharing is a download. A web page cannot delete an original. */
export function createPreviewLibraryAdapters({
  fileSystem,
}: DeviceAdapters): LibraryAdapters {
  return {
    frameExtractor: { saveFrame: request => saveFrame(fileSystem, request) },
    shareSheet: { shareFile: async path => downloadFile(fileSystem, path) },
    documentPicker: { pickDocument },
    gallery: {
      pickVideos: outputDirectory => pickVideos(fileSystem, outputDirectory),
      deleteOriginals: async () => 0,
      clearPickerCache() {},
    },
  };
}
