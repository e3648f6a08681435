import { Pressable, View } from "react-native";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { formatPartName } from "@/core/model/displayNames";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { useUnit } from "@/lib/settingsStore";
import { openPartForm } from "../partRoutes";
import { describePart, PartSummary } from "./PartSummary";

interface PartRowProps {
  part: ResolvedPart;
  isReadOnly: boolean;
  onDelete(): void;
}

export function PartRow({ part, isReadOnly, onDelete }: PartRowProps) {
  const description = describePart(part, useUnit());
  if (isReadOnly) {
    return (
      <View accessible role="group" aria-label={description}>
        <PartSummary part={part} />
      </View>
    );
  }
  return (
    <SwipeToDelete
      key={part.id}
      itemName={formatPartName(part)}
      onDelete={onDelete}
    >
      {(isSwiped) => (
        <Pressable
          role="button"
          aria-label={description}
          disabled={isSwiped}
          onPress={() => openPartForm(part.projectId, part.id)}
          className="active:bg-gray-2"
        >
          <PartSummary part={part} />
        </Pressable>
      )}
    </SwipeToDelete>
  );
}
