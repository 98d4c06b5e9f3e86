import type { TransferRequest } from '@/types/adapters/downloads';
import type { FileSystem } from '@/types/adapters/fileSystem';

interface ResumeDataStore {
  readData(request: TransferRequest): Promise<string | undefined>;
  writeData(request: TransferRequest, resumeData: string): void;
  deleteData(request: TransferRequest): void;
}

function getResumePath(path: string): string {
  return `${path}.resume`;
}

/**
 * Stores the resume data of iOS transfers. That data contains the request's headers,
 * so it stays in memory when they include a Cookie.
 */
export function createResumeDataStore(fileSystem: FileSystem): ResumeDataStore {
  const dataByPath = new Map<string, string>();
  return {
    readData: async ({ path }) =>
      fileSystem.getFileSize(getResumePath(path))
        ? fileSystem.readText(getResumePath(path))
        : dataByPath.get(path),
    writeData({ path, headers }, resumeData) {
      if (headers.Cookie) {
        dataByPath.set(path, resumeData);
      } else {
        fileSystem.writeFile(getResumePath(path), resumeData);
      }
    },
    deleteData({ path }) {
      dataByPath.delete(path);
      fileSystem.deletePath(getResumePath(path));
    },
  };
}
