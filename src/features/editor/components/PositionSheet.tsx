import { zodResolver } from "@hookform/resolvers/zod";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { FieldRow } from "@/components/fields/FieldRow";
import { LengthField } from "@/components/fields/LengthField";
import { useNumberFieldProps } from "@/components/fields/useFieldProps";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import type { DropTarget } from "@/core/editor/dragFrame";
import { listTargetSheetIndexes, type Piece } from "@/core/editor/pieceEdits";
import { createPositionSchema } from "@/core/editor/position";
import { formatPartName } from "@/core/model/displayNames";
import { applyMove } from "../editorActions";
import {
  useEditorSession,
  useEditorState,
  useVisibleSheet,
} from "../hooks/useEditor";
import { TargetListSheet } from "./TargetListSheet";

export function PositionSheet({
  piece,
  onClose,
}: {
  piece: Piece;
  onClose(): void;
}) {
  const session = useEditorSession();
  const targetIndexes = listTargetSheetIndexes(
    useEditorState((state) => state.sheets),
    piece,
  );
  const [isChoosingSheet, setIsChoosingSheet] = useState(false);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createPositionSchema(useVisibleSheet())),
    defaultValues: { xMm: piece.placement.xMm, yMm: piece.placement.yMm },
  });
  const { isDirty } = formState;
  const xProps = useNumberFieldProps(control, "xMm");
  const yProps = useNumberFieldProps(control, "yMm");

  function moveToTarget(target: DropTarget) {
    onClose();
    applyMove(session, piece, target);
  }
  const submitPosition = handleSubmit((position) =>
    moveToTarget({ kind: "position", ...position }),
  );

  if (isChoosingSheet) {
    return (
      <TargetListSheet
        piece={piece}
        sheetIndexes={targetIndexes}
        onSelect={(sheetIndex) => moveToTarget({ kind: "tab", sheetIndex })}
        onClose={() => setIsChoosingSheet(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={`Move ${formatPartName(piece.part)}`}
      subtitle="From the sheet’s top left corner"
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Move part" onPress={() => submitPosition()} />}
    >
      <FieldRow>
        <LengthField {...xProps} label="X" onNext={() => setFocus("yMm")} />
        <LengthField {...yProps} label="Y" onDone={submitPosition} />
      </FieldRow>
      <RowGroup>
        {targetIndexes.length > 0 && (
          <Row
            label="Move to another sheet"
            leading={<Icon icon={StackIcon} size={22} />}
            onPress={() => setIsChoosingSheet(true)}
          />
        )}
        <Row
          label="Move to unplaced parts"
          leading={<Icon icon={TrayArrowDownIcon} size={22} />}
          trailing={null}
          onPress={() => moveToTarget({ kind: "tray" })}
        />
      </RowGroup>
    </BottomSheet>
  );
}
