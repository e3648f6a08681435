import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Card } from "@/components/Card";
import { MAX_FONT_SCALE, Text } from "@/components/Text";

/** With less room than this, the cells wrap below the row's label. */
const MIN_LABEL_WIDTH = 100;

interface TableCardProps {
  title: string;
  columns: { title: string; minWidth: number }[];
  rows: {
    id: string;
    icon?: ReactNode;
    label: string;
    description?: string;
    cells: string[];
  }[];
  footnote?: string;
}

/** A card with a row for each entry and right-aligned numeric columns. */
export function TableCard({ title, columns, rows, footnote }: TableCardProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const labelStyle = { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale };
  const renderCells = (cells: string[], isHeader: boolean) => (
    <View
      aria-hidden={isHeader}
      className="ml-auto max-w-full flex-row flex-wrap justify-end"
    >
      {columns.map((column, index) => (
        <Text
          key={column.title}
          variant={isHeader ? "caption" : "body"}
          tone={isHeader ? "secondary" : "primary"}
          className="pl-2 text-right"
          style={{ minWidth: column.minWidth * fontScale }}
        >
          {cells[index]}
        </Text>
      ))}
    </View>
  );

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center">
        <Text role="heading" variant="title" style={labelStyle}>
          {title}
        </Text>
        {renderCells(
          columns.map((column) => column.title),
          true,
        )}
      </View>
      <View role="list" className="gap-2">
        {rows.map(({ id, icon, label, description, cells }) => (
          <View
            key={id}
            accessible
            role="listitem"
            aria-label={[
              label,
              description,
              ...cells.map((cell, index) => `${columns[index].title} ${cell}`),
            ]
              .filter(Boolean)
              .join(", ")}
            className="flex-row flex-wrap items-center"
          >
            <View className="flex-row items-center gap-2.5" style={labelStyle}>
              {icon}
              <View className="flex-1">
                <Text numberOfLines={2}>{label}</Text>
                {description !== undefined && (
                  <Text variant="caption" tone="secondary" numberOfLines={5}>
                    {description}
                  </Text>
                )}
              </View>
            </View>
            {renderCells(cells, false)}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" tone="secondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
}
