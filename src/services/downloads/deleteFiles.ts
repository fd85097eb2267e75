import type { FileSystem } from '../interfaces/storage';

export async function deleteFiles(
  fileSystem: FileSystem,
  directory: string,
  shouldDelete: (name: string) => boolean = () => true,
): Promise<void> {
  for (const { name } of await fileSystem.listFiles(directory)) {
    if (shouldDelete(name)) await fileSystem.deleteFile(`${directory}/${name}`);
  }
}
