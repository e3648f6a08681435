import { MutationObserver, onlineManager } from "@tanstack/react-query";
import { createQueryClient } from "./queryClient";

describe("createQueryClient while the phone is offline", () => {
  beforeEach(() => onlineManager.setOnline(false));

  it("does not pause a read", () => {
    const queryClient = createQueryClient();

    queryClient.prefetchQuery({ queryKey: ["read"], queryFn: () => null });

    expect(queryClient.getQueryState(["read"])?.fetchStatus).toBe("fetching");
  });

  it("does not pause a write", () => {
    const mutation = new MutationObserver(createQueryClient(), {
      mutationFn: async () => null,
    });

    mutation.mutate();

    expect(mutation.getCurrentResult()).toMatchObject({
      isPending: true,
      isPaused: false,
    });
  });
});
