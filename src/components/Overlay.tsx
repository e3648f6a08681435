import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { FirstFrameProvider } from "./FirstFrame";

type SetOverlay = (overlayId: string, content: ReactNode | undefined) => void;

const OverlayContext = createContext<SetOverlay | null>(null);

/**
 * Draws each descendant `Overlay` above `children`. Overlays are plain views
 * because iOS cannot present a native modal while another opens or closes.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(
    new Map(),
  );

  const setOverlay = useCallback<SetOverlay>((overlayId, content) => {
    setOverlays((previousOverlays) => {
      const nextOverlays = new Map(previousOverlays);
      if (content === undefined) nextOverlays.delete(overlayId);
      else nextOverlays.set(overlayId, content);
      return nextOverlays;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View
        className="flex-1"
        collapsable={false}
        aria-hidden={overlays.size > 0}
      >
        {children}
      </View>
      {[...overlays].map(([overlayId, content], index) => (
        <View
          key={overlayId}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
        >
          <FirstFrameProvider>{content}</FirstFrameProvider>
        </View>
      ))}
      <DoubleTapGuard contentKey={[...overlays.keys()].join()} />
    </OverlayContext>
  );
}

/** Renders `children` in the nearest `OverlayHost`, with that host's contexts. */
export function Overlay({ children }: { children: ReactNode }) {
  const overlayId = useId();
  const setOverlay = use(OverlayContext);
  if (!setOverlay) throw new Error("Overlay requires an OverlayHost ancestor");

  useLayoutEffect(
    () => setOverlay(overlayId, children),
    [setOverlay, overlayId, children],
  );
  useLayoutEffect(
    () => () => setOverlay(overlayId, undefined),
    [setOverlay, overlayId],
  );
  return null;
}
