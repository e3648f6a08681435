import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { LengthRow } from "@/components/fields/LengthRow";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import {
  GRID_STEP_PRESETS_MM,
  gridStepSchema,
} from "@/core/editor/snapSettings";
import { formatLength } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { useEditorSession, useEditorState } from "../hooks/useEditor";

export function SnapSheet({ onClose }: { onClose(): void }) {
  const { store } = useEditorSession();
  const unit = useUnit();
  const grid = useEditorState((state) => state.grid);

  function selectStep(stepMm: number, options?: { onSuccess(): void }) {
    store.setState({ grid: { isEnabled: true, stepMm } });
    options?.onSuccess();
  }

  return (
    <BottomSheet
      title="Snapping"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <RowGroup>
        <SwitchRow
          label="Snap to grid"
          description="When off, parts snap to the trim line and to one kerf from their neighbours"
          value={grid.isEnabled}
          onChange={(isEnabled) =>
            store.setState({ grid: { ...grid, isEnabled } })
          }
        />
        <LengthRow
          label="Grid step"
          description="From the top left corner"
          valueMm={grid.stepMm}
          schema={gridStepSchema}
          onSave={selectStep}
        />
      </RowGroup>
      <SegmentedControl
        label="Common grid steps"
        options={GRID_STEP_PRESETS_MM[unit].map((value) => ({
          value,
          label: formatLength(value, unit),
        }))}
        value={grid.isEnabled ? grid.stepMm : undefined}
        onChange={selectStep}
      />
    </BottomSheet>
  );
}
