"worklet";

import { GENERATOR, WORK } from "../parameters";
import type { Clock } from "../search/clock";
import type { Demand } from "./demand";

/** One orientation of a part, as seen from a strip. */
export interface Orientation {
  demand: Demand;
  /** Extent along the strip's length. */
  mainSize: number;
  crossSize: number;
}

/** The demands that the generator sees, which bounds the cost of a scan. */
export interface DemandWindow {
  /** In the order in which they are tried as the start of a strip. */
  visible: Demand[];
  /** In the order in which they become visible. */
  hidden: Demand[];
  /** Orientations for strips along x and along y, in ascending `mainSize`. */
  alongX: Orientation[];
  alongY: Orientation[];
}

function comparePriorities(first: Demand, second: Demand): number {
  return (
    Number(second.partType.isScarce) - Number(first.partType.isScarce) ||
    second.priority - first.priority ||
    first.partIndex - second.partIndex
  );
}

function listOrientations(demands: Demand[], isAlongX: boolean): Orientation[] {
  const orientations: Orientation[] = [];
  for (const demand of demands) {
    const { width, height, canRotate } = demand.partType;
    const mainSize = isAlongX ? width : height;
    const crossSize = isAlongX ? height : width;
    orientations.push({ demand, mainSize, crossSize });
    if (canRotate)
      orientations.push({ demand, mainSize: crossSize, crossSize: mainSize });
  }
  return orientations.sort(
    (first, second) =>
      first.mainSize - second.mainSize ||
      first.demand.partIndex - second.demand.partIndex,
  );
}

/** Drops satisfied demands and, when few are left, reveals hidden ones. */
export function refreshWindow(
  window: DemandWindow,
  clock: Clock,
): DemandWindow {
  const visible = window.visible.filter((demand) => demand.remaining > 0);
  clock.workUnits += WORK.visitedEntry * window.visible.length;
  if (
    window.hidden.length === 0 ||
    visible.length >= GENERATOR.windowRefillSize
  ) {
    const isOpen = ({ demand }: Orientation) => demand.remaining > 0;
    return {
      visible,
      hidden: window.hidden,
      alongX: window.alongX.filter(isOpen),
      alongY: window.alongY.filter(isOpen),
    };
  }
  const addedCount = GENERATOR.windowSize - visible.length;
  visible.push(...window.hidden.slice(0, addedCount));
  clock.workUnits += WORK.windowEntry * visible.length;
  return {
    visible: visible.sort(comparePriorities),
    hidden: window.hidden.slice(addedCount),
    alongX: listOrientations(visible, true),
    alongY: listOrientations(visible, false),
  };
}

/** Queues `demands` in stride order, so that the window holds all sizes. */
export function createWindow(demands: Demand[], clock: Clock): DemandWindow {
  const sorted = [...demands].sort(comparePriorities);
  const stride = Math.ceil((2 * sorted.length) / GENERATOR.windowSize);
  const hidden: Demand[] = [];
  for (let offset = 0; offset < stride; offset++) {
    for (let index = offset; index < sorted.length; index += stride)
      hidden.push(sorted[index]);
  }
  return refreshWindow({ visible: [], hidden, alongX: [], alongY: [] }, clock);
}
