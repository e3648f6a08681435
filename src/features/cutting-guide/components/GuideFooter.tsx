import clsx from "clsx";
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import { Pressable, View } from "react-native";
import { Button } from "@/components/Button";
import { Footer } from "@/components/Footer";
import { Icon, type IconComponent } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { Project } from "@/core/model/project";
import { useMarkAsCut } from "@/features/inventory/hooks/useCutMutations";
import { showRemnantCodes } from "@/features/inventory/remnantDialogs";
import type { useGuideNavigation } from "../hooks/useGuideNavigation";

const DIRECTIONS = {
  backward: {
    className:
      "w-[37%] flex-row-reverse border border-gray-5 bg-card active:bg-gray-3",
    tone: "primary",
  },
  forward: {
    className: "flex-1 flex-row bg-accent-9 active:bg-accent-10",
    tone: "onAccent",
  },
} as const;

interface StepButtonProps {
  label: string;
  icon: IconComponent;
  direction?: keyof typeof DIRECTIONS;
  /** Null disables the button. */
  onPress: (() => void) | null;
}

/** Large enough to hit with a glove on. */
function StepButton({
  label,
  icon,
  direction = "forward",
  onPress,
}: StepButtonProps) {
  const { className, tone } = DIRECTIONS[direction];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      className={clsx(
        "min-h-[72px] items-center justify-center gap-2 rounded-full px-2",
        className,
        !onPress && "opacity-40",
      )}
    >
      <Text
        variant="figure"
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={1.2}
        className="shrink text-center"
      >
        {label}
      </Text>
      <Icon icon={icon} tone={tone} size={24} weight="bold" />
    </Pressable>
  );
}

interface GuideFooterProps {
  project: Project;
  navigation: ReturnType<typeof useGuideNavigation>;
}

function ForwardButton({ project, navigation }: GuideFooterProps) {
  const { nextPosition, goToPosition, finishGuide } = navigation;
  const markAsCut = useMarkAsCut(project.id);

  function markAsCutAndFinish() {
    markAsCut.mutate(undefined, {
      onSuccess(savedRemnants) {
        finishGuide();
        showRemnantCodes(savedRemnants);
      },
    });
  }

  if (nextPosition) {
    return (
      <StepButton
        label={nextPosition.stepIndex === 0 ? "Next sheet" : "Next"}
        icon={ArrowRightIcon}
        onPress={() => goToPosition(nextPosition)}
      />
    );
  }
  return project.cutAt === null ? (
    <StepButton
      label="Mark as cut"
      icon={CheckIcon}
      onPress={markAsCutAndFinish}
    />
  ) : (
    <StepButton label="Done" icon={CheckIcon} onPress={finishGuide} />
  );
}

export function GuideFooter(props: GuideFooterProps) {
  const { previousPosition, repeatPosition, goToPosition } = props.navigation;
  return (
    <Footer>
      {repeatPosition && (
        <Button
          label="Repeat for an identical sheet"
          icon={RepeatIcon}
          variant="secondary"
          size="small"
          onPress={() => goToPosition(repeatPosition)}
        />
      )}
      <View className="flex-row gap-2">
        <StepButton
          label="Back"
          icon={ArrowLeftIcon}
          direction="backward"
          onPress={previousPosition && (() => goToPosition(previousPosition))}
        />
        <ForwardButton {...props} />
      </View>
    </Footer>
  );
}
