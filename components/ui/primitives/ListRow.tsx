import type { ReactNode } from "react";

import type { IconName } from "@/constants/icons";
import type { ColorRole, Tone } from "@/constants/theme";

import { Card, type CardProps } from "./Card";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface ListRowProps extends CardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
}

/** An icon tile, a title over one secondary line, and a value. `children` go below them. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  ...cardProps
}: ListRowProps) {
  return (
    <Card {...cardProps}>
      <Row gap="md">
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <Column flex={1}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing === undefined && cardProps.onPress ? <Icon name="chevron-right" /> : trailing}
      </Row>
      {children}
    </Card>
  );
}

interface RowValueProps {
  value: string;
  unit?: string;
  icon?: IconName;
  color?: ColorRole;
}

/** A right-aligned value over its unit. */
export function RowValue({ value, unit, icon, color }: RowValueProps) {
  return (
    <Column align="flex-end">
      <Row>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="value" color={color}>
          {value}
        </Text>
      </Row>
      {unit ? (
        <Text variant="caption" color="onSurfaceVariant">
          {unit}
        </Text>
      ) : null}
    </Column>
  );
}
