import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";
import { usePaintedValue } from "@/lib/usePaintedValue";

const FirstFrameContext = createContext(false);

interface FirstFrameProviderProps {
  /** For content that mounts once its space is measured: the first frame lasts until then. */
  isMeasured?: boolean;
  children: ReactNode;
}

/** Lets `children` leave slow drawings out of the frame in which they appear. */
export function FirstFrameProvider({
  isMeasured = true,
  children,
}: FirstFrameProviderProps) {
  const isPainted = usePaintedValue(isMeasured);
  return <FirstFrameContext value={!isPainted}>{children}</FirstFrameContext>;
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
