import clsx from "clsx";
import { memo } from "react";
import { View } from "react-native";

/** With more steps, the completed and the remaining ones each merge into one segment. */
const MAX_SEGMENT_COUNT = 32;
const MIN_MERGED_SEGMENT_WIDTH = 14;

function getSegmentClassName(segmentNumber: number, stepNumber: number) {
  if (segmentNumber === stepNumber) return "rounded-full bg-accent-9";
  return clsx(
    "rounded-full",
    segmentNumber < stepNumber ? "bg-gray-12" : "bg-gray-5",
  );
}

const ProgressSegment = memo(function ProgressSegment({
  className,
  ...style
}: {
  className: string;
  flexGrow: number;
  minWidth?: number;
}) {
  return <View className={className} style={style} />;
});

interface ProgressStripProps {
  /** 0 on a sheet's overview. */
  stepNumber: number;
  stepCount: number;
}

function listSegments({ stepNumber, stepCount }: ProgressStripProps) {
  if (stepCount <= MAX_SEGMENT_COUNT) {
    return Array.from({ length: Math.max(1, stepCount) }, (_, index) => ({
      firstNumber: index + 1,
      style: { flexGrow: 1 },
    }));
  }
  const minWidth = MIN_MERGED_SEGMENT_WIDTH;
  return [
    { firstNumber: 1, count: stepNumber - 1 },
    { firstNumber: stepNumber, count: Math.min(1, stepNumber) },
    { firstNumber: stepNumber + 1, count: stepCount - stepNumber },
  ]
    .filter(({ count }) => count > 0)
    .map(({ firstNumber, count }) => ({
      firstNumber,
      style: { flexGrow: count, minWidth },
    }));
}

export function ProgressStrip(props: ProgressStripProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Steps of this sheet"
      aria-valuemin={0}
      aria-valuemax={Math.max(1, props.stepCount)}
      aria-valuenow={props.stepNumber}
      className="h-2 flex-row gap-[3px]"
    >
      {listSegments(props).map(({ firstNumber, style }) => (
        <ProgressSegment
          key={firstNumber}
          className={getSegmentClassName(firstNumber, props.stepNumber)}
          {...style}
        />
      ))}
    </View>
  );
}
