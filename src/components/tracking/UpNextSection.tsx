export function UpNextSection(): null {
  return null;
}
