const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 10_000;

async function isFileLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    // An aborted stream leaves the file unchanged.
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/** After a reload, the previous page's SQLite worker locks its files until its last query ends. */
export async function waitForDatabaseFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const deadline = Date.now() + TIMEOUT_MS;
  for await (const entry of directory.values()) {
    while (entry.kind === 'file' && Date.now() < deadline && (await isFileLocked(entry))) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
