import { type ReactNode, useDeferredValue } from "react";

/**
 * Mounts and updates `children` after the rest of the screen. Use it for content
 * that starts out of view and holds no `VirtualList`.
 */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
