import type { ReactElement } from "react";
import { Card } from "../Card";
import { Skeleton, SkeletonBlock } from "../Skeleton";

export function PreviewSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="50%" />
        <SkeletonBlock width="35%" />
        <SkeletonBlock height={280} />
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="60%" />
      </Card>
    </Skeleton>
  );
}
