import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useDocumentSource } from "../hooks/useDocumentSource";
import type { ExportButtonProps } from "./ExportPdfButton";
import { ExportSheet } from "./ExportSheet";

export function ExportMenuButton({
  details,
  option,
  className,
}: ExportButtonProps) {
  const source = useDocumentSource(details, option);
  return (
    <View className={className}>
      <IconButton
        icon={ExportIcon}
        label="Export"
        onPress={() => source.mutate()}
      />
      {source.data && (
        <ExportSheet source={source.data} onClose={source.reset} />
      )}
    </View>
  );
}
