import NetInfo from "@react-native-community/netinfo";
import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { emitAppState } from "../../test/appState";
import { useConnectionStore } from "../stores/connection";
import { subscribeToDeviceState } from "./deviceState";
import { createQueryClient } from "./queryClient";

beforeEach(() => void subscribeToDeviceState());

test("returning to the foreground refetches a stale query", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValue("fresh");
  const options = { queryKey: ["panel"], queryFn, initialData: "stale", staleTime: 0 };
  queryClient.mount();
  new QueryObserver(queryClient, { ...options, refetchOnMount: false }).subscribe(jest.fn());
  emitAppState("background");

  emitAppState("active");

  await waitFor(() => expect(queryClient.getQueryData(["panel"])).toBe("fresh"));
});

test("returning to the foreground reads the network state again", () => {
  jest.mocked(NetInfo.refresh).mockClear();

  emitAppState("active");

  expect(NetInfo.refresh).toHaveBeenCalled();
});

test.each([
  [false, false],
  [null, true],
])("isConnected %s sets isOnline to %s", (isConnected, expected) => {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  listener({ isConnected } as never);

  expect(useConnectionStore.getState().isOnline).toBe(expected);
});
