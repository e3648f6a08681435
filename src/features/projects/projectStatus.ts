import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CircleDashedIcon } from "phosphor-react-native/src/icons/CircleDashed";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import type { BadgeProps } from "@/components/Badge";
import type { Project } from "@/core/model/project";

const STATUS_BADGES: Record<Project["status"] | "cut", BadgeProps> = {
  draft: { label: "Draft", icon: CircleDashedIcon },
  calculated: { label: "Calculated", icon: CheckIcon, tone: "success" },
  edited: { label: "Edited", icon: PencilSimpleIcon, tone: "selection" },
  cut: { label: "Cut", icon: SealCheckIcon, tone: "accent" },
};

export function getStatusBadge(project: Project): BadgeProps {
  return STATUS_BADGES[project.cutAt === null ? project.status : "cut"];
}
