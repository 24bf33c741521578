import { Directory, File, Paths } from "expo-file-system";

/** Paths are relative, because iOS moves the app's container on update. */
export type ImageFiles = {
  getUri: (path: string) => string;
  writeBase64: (path: string, base64: string) => void;
  /** Rejects if the system has purged the file. */
  readBase64: (path: string) => Promise<string>;
  deleteFile: (path: string) => void;
  deleteAllFiles: () => void;
  /** Deletes a copy that the picker or the encoder made. A file of another app is left alone. */
  deleteTemporaryFile: (uri: string) => void;
};

/** The cache directory is excluded from backups on both platforms. */
function getDirectory(): Directory {
  return new Directory(Paths.cache, "checks");
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const imageFiles: ImageFiles = {
  getUri: (path) => new File(getDirectory(), path).uri,
  writeBase64: (path, base64) => {
    const file = new File(getDirectory(), path);
    file.create({ intermediates: true, overwrite: true });
    file.write(base64, { encoding: "base64" });
  },
  readBase64: (path) => new File(getDirectory(), path).base64(),
  deleteFile: (path) => deleteIfPresent(new File(getDirectory(), path)),
  deleteAllFiles: () => deleteIfPresent(getDirectory()),
  deleteTemporaryFile: (uri) => {
    if (uri.startsWith(Paths.cache.uri)) {
      deleteIfPresent(new File(uri));
    }
  },
};
