import { followRedirects } from '@/services/http/fetchResponse';
import { getContentLength } from '@/services/http/responseHeaders';
import type { DeviceAdapters } from '@/types/adapters/device';
import type {
  FileTransfer,
  HttpClient,
  TransferRequest,
} from '@/types/adapters/downloads';

/**
 * Models expo-file-system's transfers on top of httpClient, with their limits: headers
 * follow a redirect to any host, and a caller sees no response header or success status.
 */
export function createHttpFileTransfer(
  httpClient: HttpClient,
  { fileSystem, platform }: Pick<DeviceAdapters, 'fileSystem' | 'platform'>,
): FileTransfer {
  async function writeResponse(
    { url, headers, path, signal, onProgress }: TransferRequest,
    resumeOffset: number,
  ): Promise<void> {
    const response = await followRedirects(url, async hopUrl => {
      const hop = await httpClient.sendRequest({
        url: hopUrl,
        headers: {
          ...headers,
          ...(resumeOffset > 0 && { Range: `bytes=${resumeOffset}-` }),
        },
        signal,
      });
      return hop.status < 400 ? hop : { ...hop, getHeader: () => undefined };
    });

    let bytesWritten = response.status === 206 ? resumeOffset : 0;
    const contentLength = getContentLength(response);
    const totalBytes =
      contentLength === undefined ? undefined : bytesWritten + contentLength;
    if (bytesWritten === 0) {
      fileSystem.writeFile(path, '');
    }
    const file = fileSystem.openFile(path, 'write');
    try {
      let chunk: Uint8Array | undefined;
      while ((chunk = await response.readChunk())) {
        file.writeBytes(bytesWritten, chunk);
        bytesWritten += chunk.length;
        onProgress({ bytesWritten, totalBytes });
      }
    } finally {
      file.close();
    }
  }

  async function transferFile(
    request: TransferRequest,
    isResumable: boolean,
  ): Promise<void> {
    // iOS keeps partial bytes away from the destination.
    const path = platform === 'ios' ? `${request.path}.resume` : request.path;
    const resumeOffset = isResumable ? (fileSystem.getFileSize(path) ?? 0) : 0;
    await writeResponse({ ...request, path }, resumeOffset);
    if (path !== request.path) {
      fileSystem.deletePath(request.path);
      fileSystem.moveFile(path, request.path);
    }
  }

  return {
    downloadSegment: request => transferFile(request, false),
    downloadResumable: request => transferFile(request, true),
  };
}
