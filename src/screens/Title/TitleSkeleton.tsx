import type {ReactElement} from 'react';
import {Skeleton, SkeletonBlock} from '../../components/states/Skeleton';
import {radii, sizes} from '../../styles/theme';

export function TitleSkeleton({includesHero}: {includesHero: boolean}): ReactElement {
  return (
    <Skeleton>
      {includesHero && <SkeletonBlock height={220} radius={radii.lg} />}
      {includesHero && <SkeletonBlock width="65%" height={32} />}
      <SkeletonBlock width="55%" height={16} />
      <SkeletonBlock width="70%" height={16} />
      <SkeletonBlock height={124} radius={radii.lg} />
      <SkeletonBlock height={sizes.control} radius={radii.pill} />
      <SkeletonBlock height={72} radius={radii.lg} />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} />
      <SkeletonBlock width="60%" height={14} />
    </Skeleton>
  );
}
