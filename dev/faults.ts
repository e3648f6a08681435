import { CancelledError } from "@tanstack/react-query";
import type { Services } from "@/platform/services";

type Fault = (services: Services) => Partial<Services>;

function throwFault(): never {
  throw new Error("Injected fault");
}
const rejectCall = async () => throwFault();
const stallCall = () => new Promise<never>(() => {});

/** `pattern` is lower case, like the repositories' SQL; start-up uses upper case. */
function interceptStatements(pattern: RegExp, onMatch: () => void): Fault {
  return ({ databaseFile }) => ({
    databaseFile: {
      ...databaseFile,
      async openConnection() {
        const connection = await databaseFile.openConnection();
        return {
          executeStatement(source, parameters) {
            if (pattern.test(source)) onMatch();
            return connection.executeStatement(source, parameters);
          },
        };
      },
    },
  });
}

function replaceSearch(runSearch: () => Promise<void>): Fault {
  return ({ optimizerWorkers }) => ({
    optimizerWorkers: optimizerWorkers.map(() => ({
      startSearch: () => ({ completion: runSearch(), stop() {} }),
    })),
  });
}

const FAULTS: Record<string, Fault> = {
  open: ({ databaseFile }) => ({
    databaseFile: { ...databaseFile, openConnection: rejectCall },
  }),
  read: interceptStatements(/^select/, throwFault),
  write: interceptStatements(/^(insert|update|delete)/, throwFault),
  worker: replaceSearch(rejectCall),
  export: () => ({ exporter: { sharePdf: rejectCall, shareFile: rejectCall } }),
  // A synchronous read cannot stall, but a silently cancelled query stays pending.
  "stalled-read": interceptStatements(/^select/, () => {
    throw new CancelledError({ silent: true });
  }),
  "stalled-worker": replaceSearch(stallCall),
  // The first round reports its layouts and never completes.
  "stalled-round": ({ optimizerWorkers }) => ({
    optimizerWorkers: optimizerWorkers.map((worker) => ({
      startSearch: (request, sendReport) => ({
        ...worker.startSearch(request, sendReport),
        completion: stallCall(),
      }),
    })),
  }),
  "stalled-file": () => ({
    pickFile: async () => ({ size: 0, text: stallCall }),
  }),
};

/** With `?fault=NAME` in the address, breaks one service until the next page load. */
export function injectRequestedFault(services: Services): Services {
  const faultName = new URLSearchParams(window.location.search).get("fault");
  if (faultName === null) return services;
  if (!Object.hasOwn(FAULTS, faultName)) {
    throw new Error(
      `Unknown fault "${faultName}"; expected one of ${Object.keys(FAULTS).join(", ")}`,
    );
  }
  return { ...services, ...FAULTS[faultName](services) };
}
