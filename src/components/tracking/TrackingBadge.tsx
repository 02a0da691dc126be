export function TrackingBadge(_props: {titleId: string}): null {
  return null;
}
