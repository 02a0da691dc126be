export async function restoreLibrary(): Promise<void> {}

export function useLibrarySync(): void {}

export async function syncLibrary(): Promise<void> {}

export function useUnsentWriteCount(): number {
  return 0;
}
