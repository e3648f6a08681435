import type { ReactNode } from "react";
import { View } from "react-native";
import { AdaptiveRow } from "./AdaptiveRow";
import { Text } from "./Text";

/** A small uppercase caption above a group of rows. */
export function SectionCaption({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      tone="secondary"
      className="px-1 uppercase tracking-wide"
    >
      {title}
    </Text>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View className="gap-2 pt-2">
      <SectionCaption title={title} />
      {children}
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  detail?: string;
}

/** A prominent heading above a group of rows, such as a material or a zone. */
export function SectionHeader({ title, leading, detail }: SectionHeaderProps) {
  return (
    <View className="flex-row items-center gap-2 px-1">
      {leading}
      <AdaptiveRow
        className="flex-1"
        detail={
          detail !== undefined && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )
        }
      >
        <Text role="heading" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
      </AdaptiveRow>
    </View>
  );
}
