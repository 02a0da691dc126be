export function PosterMenu(): null {
  return null;
}
