import { View } from "react-native";
import { Text } from "@/components/Text";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import { formatLength } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { useScreenInsets } from "@/lib/useScreenInsets";

/** The card's padding and the unit. */
const RESERVED_WIDTH = 104;
/** The size of a numerator or denominator, relative to the whole number. */
const FRACTION_SCALE = 0.44;
const LINE_HEIGHT_EM = 1.2;

function Digits({ text, fontSize }: { text: string; fontSize: number }) {
  return (
    <Text
      weight="bold"
      allowFontScaling={false}
      style={{
        fontSize,
        lineHeight: LINE_HEIGHT_EM * fontSize,
        // A tighter line height would clip the glyphs on a phone.
        marginVertical: ((1 - LINE_HEIGHT_EM) / 2) * fontSize,
      }}
    >
      {text}
    </Text>
  );
}

interface FenceSettingProps {
  caption: string;
  fenceMm: number;
  maxFontSize: number;
}

/** The fence setting, as large as fits. The fraction of a mixed number is stacked. */
export function FenceSetting({
  caption,
  fenceMm,
  maxFontSize,
}: FenceSettingProps) {
  const unit = useUnit();
  const { contentWidth } = useScreenInsets();
  const lengthText = formatLength(fenceMm, unit);
  const [leadingText, fractionText = ""] = lengthText.split(" ");
  const [numerator, denominator = ""] = fractionText.split("/");
  const widthEm =
    estimateTextWidth(leadingText, 1) +
    estimateTextWidth(denominator, FRACTION_SCALE);
  const fontSize = Math.min(
    maxFontSize,
    Math.floor((contentWidth - RESERVED_WIDTH) / widthEm),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${caption} ${lengthText} ${unit}`}
      className="grow items-center justify-center pt-2.5 pb-1"
    >
      <Text variant="title" tone="secondary">
        {caption}
      </Text>
      <View
        className="flex-row items-center gap-2"
        style={{ minHeight: maxFontSize }}
      >
        <Digits text={leadingText} fontSize={fontSize} />
        {fractionText !== "" && (
          <View className="items-center">
            <Digits text={numerator} fontSize={FRACTION_SCALE * fontSize} />
            <View className="h-1 self-stretch rounded-full bg-gray-12" />
            <Digits text={denominator} fontSize={FRACTION_SCALE * fontSize} />
          </View>
        )}
        <Text
          variant="input"
          tone="secondary"
          allowFontScaling={false}
          style={{ marginTop: 0.6 * fontSize }}
        >
          {unit}
        </Text>
      </View>
    </View>
  );
}
