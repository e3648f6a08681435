import { router } from "expo-router";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { MAX_UNVIRTUALIZED_COUNT } from "@/components/ListSheet";
import { Notice } from "@/components/Notice";
import { VirtualList } from "@/components/VirtualList";
import { sumBy } from "@/core/collections";
import type { UnplacedPart } from "@/core/model/layout";
import type { Project } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatCount } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import {
  listUnplacedPartNotices,
  type UnplacedPartNotice,
} from "../unplacedPartNotices";

/** More notices would push the map off the screen, so they move to a sheet. */
const MAX_INLINE_NOTICE_COUNT = 2;

function openFixScreen(
  projectId: string,
  { partId, fixScreen }: UnplacedPartNotice,
): void {
  const path = `/projects/${projectId}/${fixScreen}`;
  if (fixScreen === "part-form") router.navigate(`${path}?partId=${partId}`);
  else router.dismissTo(path);
}

function PartNotice({
  project,
  notice,
}: {
  project: Project;
  notice: UnplacedPartNotice;
}) {
  return (
    <Notice
      tone="error"
      title={notice.title}
      message={notice.message}
      onPress={
        project.cutAt === null
          ? () => openFixScreen(project.id, notice)
          : undefined
      }
    />
  );
}

export function UnplacedParts({
  details,
  unplacedParts,
}: {
  details: ProjectDetails;
  unplacedParts: UnplacedPart[];
}) {
  const unit = useUnit();
  const [isListOpen, setIsListOpen] = useState(false);
  const notices = useMemo(
    () => listUnplacedPartNotices(unplacedParts, details, unit),
    [unplacedParts, details, unit],
  );

  const renderNotice = (notice: UnplacedPartNotice) => (
    <PartNotice key={notice.partId} project={details.project} notice={notice} />
  );

  if (notices.length <= MAX_INLINE_NOTICE_COUNT)
    return notices.map(renderNotice);

  const isVirtualized = notices.length > MAX_UNVIRTUALIZED_COUNT;
  const pieceCount = sumBy(unplacedParts, (part) => part.quantity);
  const title = `${formatCount(pieceCount, "part")} not placed`;
  return (
    <>
      <Notice
        tone="error"
        title={title}
        message="See why, and how to fix each one."
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <BottomSheet
          isFullHeight={isVirtualized}
          title={title}
          onClose={() => setIsListOpen(false)}
        >
          {isVirtualized ? (
            <VirtualList
              data={notices}
              keyExtractor={(notice) => notice.partId}
              renderItem={({ item }) => (
                <View className="px-4 py-1">{renderNotice(item)}</View>
              )}
            />
          ) : (
            notices.map(renderNotice)
          )}
        </BottomSheet>
      )}
    </>
  );
}
