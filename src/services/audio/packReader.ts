import type { TimeRange } from '../../domain/audio/playback';
import { deleteFiles } from '../downloads/deleteFiles';
import type { ByteRange, FileSystem } from '../interfaces/storage';

// server/pack_builder/packs.py writes this format.
const INDEX_LENGTH_DIGIT_COUNT = 10;
const CLIP_DIRECTORY = 'clips';

export interface PackClip extends ByteRange {
  packPath: string;
  isRecorded: boolean;
  sentences: TimeRange[];
}

interface PackIndex {
  dataOffset: number;
  clipsByAudioKey: Partial<Record<string, Omit<PackClip, 'packPath'>>>;
}

export class PackReader {
  private readonly indexesByPath = new Map<string, PackIndex>();
  private extractedClipCount = 0;

  constructor(private readonly fileSystem: FileSystem) {}

  async findClip(packPath: string, audioKey: string): Promise<PackClip | undefined> {
    const index = this.indexesByPath.get(packPath) ?? (await this.readIndex(packPath));
    this.indexesByPath.set(packPath, index);
    const clip = index.clipsByAudioKey[audioKey];
    return clip && { ...clip, packPath, offset: index.dataOffset + clip.offset };
  }

  /** Copies clip to a file of its own and returns its URL. Only one clip plays at a time, so only one is kept. */
  async extractClip(clip: PackClip): Promise<string> {
    const clipPath = `${CLIP_DIRECTORY}/${++this.extractedClipCount}.mp3`;
    await deleteFiles(this.fileSystem, CLIP_DIRECTORY);
    await this.fileSystem.copyRange(clip.packPath, clip, clipPath);
    return this.fileSystem.getFileUrl(clipPath);
  }

  private async readIndex(packPath: string): Promise<PackIndex> {
    const length = Number(await this.fileSystem.readText(packPath, { offset: 0, length: INDEX_LENGTH_DIGIT_COUNT }));
    const json = await this.fileSystem.readText(packPath, { offset: INDEX_LENGTH_DIGIT_COUNT, length });
    return {
      dataOffset: INDEX_LENGTH_DIGIT_COUNT + length,
      clipsByAudioKey: JSON.parse(json) as PackIndex['clipsByAudioKey'],
    };
  }
}
