import { EventEmitter } from "node:events";
import { io } from "socket.io-client";
import { emitAppState } from "../../test/appState";
import { createSocketPushGateway } from "./pushGateway";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));

function registerGateway() {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  jest.mocked(io).mockReturnValue(socket);
  const gateway = createSocketPushGateway("https://api.example.com");
  const handler = jest.fn();
  gateway.onMessage(handler);
  return { socket, handler, unregister: gateway.register("token-1") };
}

test("the token is sent in the handshake, not in the URL", () => {
  registerGateway();

  expect(io).toHaveBeenCalledWith(
    "https://api.example.com",
    expect.objectContaining({ auth: { token: "token-1" }, transports: ["websocket"] }),
  );
});

test("each reconnection is reported, so that the app refetches", () => {
  const { socket, handler } = registerGateway();

  socket.emit("connect");
  socket.emit("connect");

  expect(handler.mock.calls).toEqual([[{ kind: "connected" }], [{ kind: "connected" }]]);
});

test("unregistering closes the socket", () => {
  const { socket, unregister } = registerGateway();

  unregister();

  expect(socket.disconnect).toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0],
])("on return to the foreground, a socket with active %s connects %i times", (active, count) => {
  const { socket } = registerGateway();
  socket.active = active;

  emitAppState("active");

  expect(socket.connect).toHaveBeenCalledTimes(count);
});
