import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const FILE_EXTENSION = '.json';

export interface StoredObject {
  mediaType: string;
  bytes: Buffer;
}

/** Keeps one file for each object. Calls are synchronous, so no request sees a partial write. */
export class DiskBucket {
  private readonly directory: string;

  constructor(directory: string) {
    this.directory = directory;
    mkdirSync(directory, { recursive: true });
  }

  read(key: string): StoredObject | null {
    const filePath = this.getFilePath(key);
    if (!existsSync(filePath)) {
      return null;
    }
    const { mediaType, base64 } = JSON.parse(readFileSync(filePath, 'utf8'));
    return { mediaType, bytes: Buffer.from(base64, 'base64') };
  }

  write(key: string, { mediaType, bytes }: StoredObject): void {
    const base64 = bytes.toString('base64');
    writeFileSync(this.getFilePath(key), JSON.stringify({ mediaType, base64 }));
  }

  remove(key: string): void {
    rmSync(this.getFilePath(key), { force: true });
  }

  /** Sorted ascending. */
  listKeys(): string[] {
    return readdirSync(this.directory)
      .filter(fileName => fileName.endsWith(FILE_EXTENSION))
      .map(fileName => decodeURIComponent(path.basename(fileName, FILE_EXTENSION)))
      .sort();
  }

  /** Encoding removes path separators, so no key resolves outside `directory`. */
  private getFilePath(key: string): string {
    return path.join(this.directory, encodeURIComponent(key) + FILE_EXTENSION);
  }
}
