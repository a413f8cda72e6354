import { Column } from "../Layout";
import { Skeleton, SkeletonBlock } from "../Skeleton";

export function HomeSkeleton() {
  return (
    <Column gap="md">
      <SkeletonBlock height={188} radius={20} />
      <Skeleton rowCount={3} />
    </Column>
  );
}
