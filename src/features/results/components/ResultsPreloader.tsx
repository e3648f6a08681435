import { usePaintedValue } from "@/lib/usePaintedValue";
import {
  MAX_IMMEDIATE_PIECE_COUNT,
  useResultsWithStock,
} from "../hooks/useResultsWithStock";

function ResultsQuery({ projectId }: { projectId: string }) {
  useResultsWithStock(projectId);
  return null;
}

/**
 * Reads the results after the caller's screen is painted, so that Results opens
 * without a read. A large layout is left out, since it would delay taps.
 */
export function ResultsPreloader({
  projectId,
  pieceCount,
}: {
  projectId: string;
  pieceCount: number;
}) {
  const shouldRead = usePaintedValue(pieceCount <= MAX_IMMEDIATE_PIECE_COUNT);
  return shouldRead && <ResultsQuery projectId={projectId} />;
}
