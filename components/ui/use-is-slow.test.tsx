import { act, renderHook } from "@testing-library/react-native";

import { useIsSlow } from "./use-is-slow";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderAfter(elapsedMs) {
  const hook = renderHook(useIsSlow, { initialProps: true });
  act(() => jest.advanceTimersByTime(elapsedMs));
  return hook;
}

it("is false during a short wait", () => {
  expect(renderAfter(249).result.current).toBe(false);
});

it("is true during a long wait", () => {
  expect(renderAfter(250).result.current).toBe(true);
});

it("times each wait from its own start", () => {
  const { result, rerender } = renderAfter(250);
  rerender(false);
  rerender(true);
  expect(result.current).toBe(false);
});
