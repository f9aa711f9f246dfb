import type { ReactElement } from "react";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";

const INDEXES = [0, 1, 2];

export function FigureSkeletons({ height }: { height: number }): ReactElement {
  return (
    <Row gap="lg">
      {INDEXES.map((index) => (
        <SkeletonBlock key={index} width="28%" height={height} />
      ))}
    </Row>
  );
}

export function DealerListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {INDEXES.map((index) => (
        <Card key={index}>
          <SkeletonBlock width="55%" height={22} />
          <FigureSkeletons height={36} />
          <SkeletonBlock height={6} />
        </Card>
      ))}
    </Skeleton>
  );
}
