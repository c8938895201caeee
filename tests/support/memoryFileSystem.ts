import { dirname } from 'node:path';

/**
 * Returns a stand-in for @dr.pogodin/react-native-fs with the stricter behaviour of iOS: a write
 * needs its directory, a copy or move refuses an existing file, and `unlink` refuses a missing one.
 */
export function createMemoryFileSystem() {
  const CachesDirectoryPath = '/app data/caches';
  const files = new Map<string, string>();
  const directories = new Set([CachesDirectoryPath]);
  const findPaths = (path: string) =>
    [...files.keys()].filter(filePath => filePath === path || filePath.startsWith(`${path}/`));

  async function readFile(path: string) {
    return files.get(path) ?? Promise.reject(new Error(`ENOENT: ${path}`));
  }

  async function writeFile(path: string, content: string) {
    if (!directories.has(dirname(path))) {
      throw new Error(`ENOENT: ${dirname(path)}`);
    }
    files.set(path, content);
  }

  async function copyFile(sourcePath: string, path: string) {
    if (files.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    await writeFile(path, await readFile(sourcePath));
  }

  return {
    files,
    CachesDirectoryPath,
    DocumentDirectoryPath: '/app data/documents',
    readFile,
    writeFile,
    copyFile,
    exists: async (path: string) => findPaths(path).length > 0,
    stat: async (path: string) => ({ size: (await readFile(path)).length }),
    mkdir: jest.fn(async (path: string) => directories.add(path)),
    async moveFile(sourcePath: string, path: string) {
      await copyFile(sourcePath, path);
      files.delete(sourcePath);
    },
    async unlink(path: string) {
      if (findPaths(path).length === 0) {
        throw new Error(`ENOENT: ${path}`);
      }
      findPaths(path).forEach(filePath => files.delete(filePath));
    },
    downloadFile: jest.fn(),
    uploadFiles: jest.fn(),
  };
}
