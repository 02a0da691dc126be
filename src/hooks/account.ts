export function useAccountRefresh(): void {}
