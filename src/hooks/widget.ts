export function useWidgetUpdates(): void {}
