const { act, configure } = require("@testing-library/react-native");

// The default of one second is too short for a loaded CI machine.
configure({ asyncUtilTimeout: 20_000 });

// Animated, FlashList and the tab bar set state from timers and animation frames, which Jest also
// runs on `setTimeout`. No test can enclose those in `act`, so the timer does.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (startTimer, _this, [callback, delay, ...parameters]) =>
    startTimer(() => act(() => void callback(...parameters)), delay),
});
