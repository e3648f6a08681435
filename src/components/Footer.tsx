import type { ReactNode } from "react";
import { View } from "react-native";
import { useScreenInsets } from "@/lib/useScreenInsets";

/** Holds a screen's main actions below its scrolling content. */
export function Footer({ children }: { children: ReactNode }) {
  const { bottom, horizontal } = useScreenInsets();
  return (
    <View
      className="gap-2 bg-gray-1 pt-2"
      style={{ paddingBottom: bottom, paddingHorizontal: horizontal }}
    >
      {children}
    </View>
  );
}
