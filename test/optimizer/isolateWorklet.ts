import { type Context, createContext, runInContext } from "node:vm";

interface SerializedWorklet {
  __initData: { code: string };
  __closure: Record<string, unknown>;
}

function isWorklet(value: object): value is SerializedWorklet {
  return "__initData" in value;
}

function copyValue(value: unknown, context: Context, path: string): unknown {
  if (value === undefined || Number.isNaN(value))
    throw new Error(`${path} is captured before it is initialized`);
  if (typeof value === "function") {
    if (!isWorklet(value)) throw new Error(`${path} is not a worklet`);
    // Worklet runtimes evaluate source without block scoping.
    const code = value.__initData.code.replace(/\b(let|const)\b/g, "var");
    const receiver = {
      __closure: copyValue(value.__closure, context, path),
      _recur: null,
    };
    receiver._recur = runInContext(`(${code}\n)`, context).bind(receiver);
    return receiver._recur;
  }
  if (typeof value !== "object" || value === null) return value;
  const entries = Object.entries(value).map(([key, entry]) => [
    key,
    copyValue(entry, context, `${path}.${key}`),
  ]);
  return Object.freeze(
    Array.isArray(value)
      ? entries.map(([, entry]) => entry)
      : Object.fromEntries(entries),
  );
}

/**
 * Rebuilds `worklet` from its serialized code and closure in a new JavaScript
 * context, as a worklet runtime does. Each use of a captured value gets a frozen
 * copy, so shared module state stops working. Throws if the worklet captures a
 * plain function or a value that is declared below it.
 */
export function isolateWorklet<Worklet>(worklet: Worklet): Worklet {
  return copyValue(worklet, createContext(), "worklet") as Worklet;
}
