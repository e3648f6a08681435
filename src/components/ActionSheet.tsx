import { BottomSheet } from "./BottomSheet";
import { RowGroup } from "./Card";
import { Icon, type IconComponent } from "./Icon";
import { Row } from "./Row";

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: {
    label: string;
    description?: string;
    icon: IconComponent;
    onPress(): void;
  }[];
  onClose(): void;
}

/** A menu that calls `onClose` before the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ icon, onPress, ...rowProps }) => (
          <Row
            key={rowProps.label}
            {...rowProps}
            leading={<Icon icon={icon} size={22} />}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
