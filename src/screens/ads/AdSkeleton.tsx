import type { ReactElement } from "react";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";

const FIGURE_COUNT = 3;

/** Cards with an ad's heading, figures and budget bar. */
export function AdSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Column gap="md">
            <Row gap="md">
              <SkeletonBlock width={56} height={56} />
              <Column fill gap="sm">
                <SkeletonBlock width="70%" />
                <SkeletonBlock width="50%" />
              </Column>
            </Row>
            <Row gap="xl">
              {Array.from({ length: FIGURE_COUNT }, (_, figureIndex) => (
                <Column key={figureIndex} fill>
                  <SkeletonBlock height={32} />
                </Column>
              ))}
            </Row>
            <SkeletonBlock height={6} />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}
