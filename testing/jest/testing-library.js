require("@testing-library/react-native/dont-cleanup-after-each");
const { afterEach } = require("@jest/globals");
const { cleanupAsync, configure } = require("@testing-library/react-native");

// The default of one second is too short for a loaded CI machine.
configure({ asyncUtilTimeout: 20_000 });

// The automatic cleanup first yields to the event loop outside `act`. Queries, Animated and
// FlashList set state from timers, which would fire in that interval.
afterEach(cleanupAsync);
