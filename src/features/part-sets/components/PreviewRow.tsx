import clsx from "clsx";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { MinusCircleIcon } from "phosphor-react-native/src/icons/MinusCircle";
import { TableIcon } from "phosphor-react-native/src/icons/Table";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { formatCatalogName } from "@/core/model/displayNames";
import type {
  MessageKind,
  PreviewLine,
} from "@/core/part-list/set/previewLines";
import type { LineMessage } from "@/core/part-list/types";
import { PartSummary } from "@/features/parts/components/PartSummary";
import { useUnit } from "@/lib/settingsStore";

const MESSAGE_STYLES = {
  error: { icon: WarningCircleIcon, titleSuffix: "" },
  header: { icon: TableIcon, titleSuffix: " · Header" },
  skipped: { icon: MinusCircleIcon, titleSuffix: " · Skipped" },
};

function MessageRow({
  kind,
  lineNumber,
  message,
}: LineMessage & { kind: MessageKind }) {
  const { icon, titleSuffix } = MESSAGE_STYLES[kind];
  const isError = kind === "error";
  const tone = isError ? "error" : "secondary";
  return (
    <View
      accessible
      className={clsx(
        "min-h-[62px] flex-row items-center gap-3 py-2 pr-4 pl-3",
        isError ? "bg-error-tint" : "bg-card",
      )}
    >
      <View className="w-11 items-center">
        <Icon
          icon={icon}
          tone={tone}
          size={24}
          weight={isError ? "fill" : "regular"}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <Text
          variant={isError ? "title" : "label"}
        >{`Line ${lineNumber}${titleSuffix}`}</Text>
        <Text
          variant={isError ? "body" : "caption"}
          tone={tone}
          numberOfLines={6}
        >
          {message}
        </Text>
      </View>
    </View>
  );
}

export const PreviewRow = memo(function PreviewRow({
  line,
}: {
  line: PreviewLine;
}) {
  const unit = useUnit();
  if (line.kind !== "part") return <MessageRow {...line} />;
  const { listedMaterial } = line.part;
  return (
    <View accessible>
      <PartSummary
        part={line.part}
        isNumberVisible={false}
        caption={
          listedMaterial ? formatCatalogName(listedMaterial, unit) : undefined
        }
        trailing={
          <Icon
            icon={line.needsAnswer ? WarningIcon : CheckCircleIcon}
            tone={line.needsAnswer ? "warning" : "success"}
            size={22}
            weight="fill"
          />
        }
      />
    </View>
  );
});
