import { createContext, type ReactNode, use, useDeferredValue } from "react";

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
