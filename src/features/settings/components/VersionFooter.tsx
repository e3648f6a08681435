import { View } from "react-native";
import { Logo } from "@/components/Logo";
import { Text } from "@/components/Text";
import { version } from "../../../../package.json";

export function VersionFooter() {
  return (
    <View className="flex-row items-center justify-center gap-2 py-1">
      <Logo size={20} />
      <Text variant="caption" tone="secondary" className="shrink">
        Sawmap {version} · Everything stays on this phone
      </Text>
    </View>
  );
}
