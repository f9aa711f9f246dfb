import type { ReactElement, ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Column, Row } from "../../../components/Layout";
import { StatusBadge } from "../../../components/StatusBadge";
import { colors, type Tone } from "../../../constants/theme";

interface Props {
  leading: ReactNode;
  title: string;
  lines: string[];
  email?: string;
  badge?: { label: string; tone: Tone };
  onPress(): void;
}

export function RecordCard({ leading, title, lines, email, badge, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {leading}
        <Column fill gap="xs">
          <AppText variant="subheading" numberOfLines={2}>
            {title}
          </AppText>
          {lines.map((line, index) => (
            <AppText key={index} variant="caption" isSecondary numberOfLines={2}>
              {line}
            </AppText>
          ))}
          {email !== undefined && (
            <AppText variant="caption" isSecondary numberOfLines={1}>
              {email}
            </AppText>
          )}
          {badge && (
            <Row>
              <StatusBadge {...badge} />
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
      </Row>
    </Card>
  );
}
