import clsx from "clsx";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx(
        "overflow-hidden rounded-card border border-gray-4 bg-card",
        className,
      )}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-gray-4" />;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  className?: string;
  children: ReactNode;
}

/** One row's share of a `RowGroup`, for virtualized lists. */
export function RowGroupItem({
  isFirst,
  isLast,
  className,
  children,
}: RowGroupItemProps) {
  return (
    <View
      className={clsx(
        "overflow-hidden border-gray-4 border-x border-b bg-card",
        // Android clips all content of a recycled view whose border width is unset.
        isFirst ? "rounded-t-card border-t" : "border-t-0",
        isLast && "rounded-b-card",
        className,
      )}
    >
      {children}
    </View>
  );
}
