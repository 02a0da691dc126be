export async function restoreLibrary(): Promise<void> {}

export function useLibrarySync(): void {}
