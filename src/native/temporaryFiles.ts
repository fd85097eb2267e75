import { CachesDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/learner-files`;

export async function createTemporaryPath(fileName: string): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

export async function deleteTemporaryFiles(): Promise<void> {
  if (await exists(TEMPORARY_DIRECTORY)) await unlink(TEMPORARY_DIRECTORY);
}
