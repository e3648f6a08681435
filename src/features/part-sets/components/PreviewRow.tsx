import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { PreviewLine } from "@/core/part-list/partSet";
import { PartSummary } from "@/features/parts/components/PartSummary";

export function PreviewRow({ line }: { line: PreviewLine }) {
  return (
    <View accessible>
      {line.kind === "part" ? (
        <PartSummary
          part={line.part}
          isNumberVisible={false}
          trailing={
            <Icon
              icon={CheckCircleIcon}
              tone="success"
              size={22}
              weight="fill"
            />
          }
        />
      ) : (
        <View className="min-h-[62px] flex-row items-center gap-3 bg-error-tint py-2 pr-4 pl-3">
          <View className="w-11 items-center">
            <Icon
              icon={WarningCircleIcon}
              tone="error"
              size={24}
              weight="fill"
            />
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="title">{`Line ${line.lineNumber}`}</Text>
            <Text tone="error" numberOfLines={3}>
              {line.message}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
