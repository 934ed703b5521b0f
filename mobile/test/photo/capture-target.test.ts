// When a pending capture is written, relative to the load of the view that it captures.
import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, renderHook } from "@testing-library/react-native";
import { useCaptureTarget } from "../../src/hooks/photo/useCaptureTarget";

const request = { kind: "sticker", path: "exports/sticker.png" } as const;

function renderTarget({ isRequested }: { isRequested: boolean }) {
  const capture = { request, resolve: jest.fn(), reject: jest.fn() };
  const writeTarget = jest.fn(async () => undefined);
  const { result, rerender } = renderHook((pending) => useCaptureTarget(pending, writeTarget), {
    initialProps: isRequested ? capture : null,
  });
  result.current.targetRef.current = "view";
  return { ...result.current, capture, writeTarget, requestCapture: () => rerender(capture) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test("a load event does not start the capture before its render is committed", async () => {
  const { handleReady, writeTarget } = renderTarget({ isRequested: true });

  // React commits when `act` returns, so this frame falls between the event and its render.
  act(() => {
    handleReady();
    jest.runAllTimers();
  });
  expect(writeTarget).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(writeTarget).toHaveBeenCalledTimes(1);
});

test("a view that loaded earlier is captured on request", async () => {
  const { handleReady, requestCapture, writeTarget, capture } = renderTarget({ isRequested: false });
  act(handleReady);

  requestCapture();
  await jest.runAllTimersAsync();

  expect(writeTarget).toHaveBeenCalledWith("view", request.path);
  expect(capture.resolve).toHaveBeenCalled();
});

test("a view that failed to load rejects the capture", async () => {
  const { handleError, writeTarget, capture } = renderTarget({ isRequested: true });

  act(handleError);
  await jest.runAllTimersAsync();

  expect(writeTarget).not.toHaveBeenCalled();
  expect(capture.reject).toHaveBeenCalledWith(expect.any(Error));
});
