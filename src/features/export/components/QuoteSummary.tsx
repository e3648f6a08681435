import { View } from "react-native";
import { AdaptiveRow } from "@/components/AdaptiveRow";
import { Badge } from "@/components/Badge";
import { Card, Divider } from "@/components/Card";
import { Text } from "@/components/Text";
import { formatCost, formatTotalCost } from "@/core/costing/money";
import type { Quote } from "@/core/costing/quote";

/** The amounts as the customer will read them. */
export function QuoteSummary({
  quote,
  currencySymbol,
}: {
  quote: Quote;
  currencySymbol: string;
}) {
  return (
    <Card>
      <View className="gap-2 px-4 py-3">
        {quote.lines.map(({ id, label, quantityText, cost }) => (
          <View key={id} accessible>
            <AdaptiveRow
              detail={
                <Text
                  weight="medium"
                  tone={cost === null ? "warning" : "primary"}
                >
                  {formatCost(cost, currencySymbol)}
                </Text>
              }
            >
              <Text numberOfLines={2}>{label}</Text>
              <Text variant="caption" tone="secondary">
                {quantityText}
              </Text>
            </AdaptiveRow>
          </View>
        ))}
      </View>
      <Divider />
      <View
        accessible
        className="flex-row flex-wrap items-center gap-x-2 px-4 py-3"
      >
        <Text variant="title">Quote total</Text>
        {!quote.isComplete && <Badge label="Incomplete" tone="warning" />}
        <Text variant="figure" className="grow text-right">
          {formatTotalCost(quote, currencySymbol)}
        </Text>
      </View>
    </Card>
  );
}
