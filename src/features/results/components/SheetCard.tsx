import { ArrowsHorizontalIcon } from "phosphor-react-native/src/icons/ArrowsHorizontal";
import { ArrowsOutSimpleIcon } from "phosphor-react-native/src/icons/ArrowsOutSimple";
import { ListNumbersIcon } from "phosphor-react-native/src/icons/ListNumbers";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon, type IconComponent } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { SheetStack } from "@/core/drawing/sheetStacks";
import type { StockRequirement } from "@/core/inventory/stockRequirements";
import { StockLocation } from "./StockLocation";

/** The card's border and padding on both sides of its map. */
export const MAP_CARD_INSET = 18;

interface CardActionProps {
  icon: IconComponent;
  label: string;
  disabled: boolean;
  onPress(): void;
}

function CardAction({ icon, label, disabled, onPress }: CardActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-gray-3"
    >
      <Icon icon={icon} tone="secondary" weight="bold" />
    </Pressable>
  );
}

interface SheetCardProps {
  stack: SheetStack;
  /** False for the mounted neighbours of the visible card. */
  isCurrent: boolean;
  title: string;
  subtitle: string;
  hasGrain: boolean;
  /** Undefined for a sheet that is not from inventory. */
  requirement: StockRequirement | undefined;
  onOpenParts(): void;
  onOpenFullScreen(): void;
  /** The map. */
  children: ReactNode;
}

export function SheetCard({
  stack,
  isCurrent,
  title,
  subtitle,
  hasGrain,
  requirement,
  onOpenParts,
  onOpenFullScreen,
  children,
}: SheetCardProps) {
  return (
    <Card className="grow">
      <View className="flex-row items-center pr-0.5 pl-3.5">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 py-2.5">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {stack.sheetCount > 1 && (
            <Badge label={`×${stack.sheetCount}`} tone="accent" />
          )}
          {stack.sheet.kind === "remnant" && (
            <Badge label="Remnant" tone="success" />
          )}
          {hasGrain && <Badge label="Grain" icon={ArrowsHorizontalIcon} />}
        </View>
        <CardAction
          icon={ListNumbersIcon}
          label="Parts on this sheet"
          disabled={!isCurrent}
          onPress={onOpenParts}
        />
        <CardAction
          icon={ArrowsOutSimpleIcon}
          label="Full screen"
          disabled={!isCurrent}
          onPress={onOpenFullScreen}
        />
      </View>
      <View className="-mt-2.5 grow px-3.5" style={{ pointerEvents: "none" }}>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
        {requirement && <StockLocation item={requirement.item} />}
      </View>
      <View className="p-2">{children}</View>
    </Card>
  );
}
