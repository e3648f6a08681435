import { createContext, type ReactNode, use, useDeferredValue } from "react";
import { View } from "react-native";

const FirstFrameContext = createContext(false);

/** Lets `children` leave slow drawings out of the frame in which they appear. */
export function FirstFrameProvider({ children }: { children: ReactNode }) {
  return (
    <FirstFrameContext value={useDeferredValue(false, true)}>
      {children}
    </FirstFrameContext>
  );
}

/**
 * True in the first frame of the enclosing screen, overlay or list. What mounts
 * later, such as a row that scrolls into view, is complete at once.
 */
export function useIsFirstFrame(): boolean {
  return use(FirstFrameContext);
}

interface DeferredDrawingProps {
  /** Defaults to the parent's width. */
  width?: number;
  height: number;
  children: ReactNode;
}

/** Reserves the space of `children` in the first frame, since an Svg is slow to mount. */
export function DeferredDrawing({ children, ...size }: DeferredDrawingProps) {
  return useIsFirstFrame() ? (
    <View cssInterop={false} style={size} />
  ) : (
    children
  );
}
