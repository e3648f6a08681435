import type { UseQueryResult } from "@tanstack/react-query";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { useState } from "react";
import { Keyboard } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ListSheet } from "@/components/ListSheet";
import { Notice } from "@/components/Notice";
import { QueryBoundary } from "@/components/QueryBoundary";
import { Row } from "@/components/Row";
import { formatDate } from "@/core/units/formatDate";
import { formatMaterialSummary } from "@/features/projects/formatMaterialSummary";
import {
  useProjectDetails,
  useProjectSummaries,
} from "@/features/projects/hooks/useProjectQueries";
import { useUnit } from "@/lib/settingsStore";
import { showToast } from "@/lib/toastStore";
import { formatPieceCount } from "../formatPieceCount";
import { useAddParts } from "../hooks/usePartMutations";
import { PartChecklistSheet } from "./PartChecklistSheet";

const TITLE = "Copy from a project";

interface CopyPartsProps {
  /** The project that receives the parts. */
  projectId: string;
  onCopied?(): void;
}

type SheetProps = CopyPartsProps & { onClose(): void };

/** Shows nothing while `query` loads, so that only one sheet slides in. */
function FailedQuerySheet({
  query,
  onClose,
}: {
  query: UseQueryResult<unknown>;
  onClose(): void;
}) {
  if (!query.isError) return null;
  return (
    <BottomSheet title={TITLE} onClose={onClose} isFullHeight>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </BottomSheet>
  );
}

function SourcePartsSheet({
  sourceId,
  projectId,
  onCopied,
  onClose,
}: SheetProps & { sourceId: string }) {
  const query = useProjectDetails(sourceId);
  const addParts = useAddParts(projectId);
  if (!query.data) return <FailedQuerySheet query={query} onClose={onClose} />;
  return (
    <PartChecklistSheet
      source={query.data}
      onClose={onClose}
      onCopy={(parts) =>
        addParts.mutate(parts, {
          onSuccess: () => {
            onCopied?.();
            showToast({ message: `Copied ${formatPieceCount(parts)}` });
          },
        })
      }
    />
  );
}

function SourceProjectsSheet({ projectId, onCopied, onClose }: SheetProps) {
  const unit = useUnit();
  const query = useProjectSummaries();
  const [sourceId, setSourceId] = useState<string | null>(null);
  if (!query.data) return <FailedQuerySheet query={query} onClose={onClose} />;
  if (sourceId !== null) {
    return (
      <SourcePartsSheet
        sourceId={sourceId}
        projectId={projectId}
        onCopied={onCopied}
        onClose={() => setSourceId(null)}
      />
    );
  }

  const sources = query.data.filter(
    ({ id, materials }) => id !== projectId && materials.length > 0,
  );
  if (sources.length === 0) {
    return (
      <BottomSheet title={TITLE} onClose={onClose}>
        <Notice
          title="No other project has parts yet"
          message="Keep a cabinet that you often build as a project, and copy its parts into each order."
        />
      </BottomSheet>
    );
  }
  return (
    <ListSheet
      title={TITLE}
      items={sources}
      getKey={({ id }) => id}
      onClose={onClose}
      renderItem={({ id, name, materials, updatedAt }) => (
        <Row
          label={name}
          description={`${formatDate(updatedAt)} · ${formatMaterialSummary(materials, unit)}`}
          onPress={() => setSourceId(id)}
        />
      )}
    />
  );
}

/** Asks for a project, then for the parts of it to copy. */
export function CopyPartsButton({ projectId, onCopied }: CopyPartsProps) {
  const [isOpen, setIsOpen] = useState(false);

  function handleCopied() {
    setIsOpen(false);
    onCopied?.();
  }

  return (
    <>
      <Button
        label={TITLE}
        icon={CopyIcon}
        variant="plain"
        size="small"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <SourceProjectsSheet
          projectId={projectId}
          onCopied={handleCopied}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
