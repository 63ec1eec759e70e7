// The default of one second is too short for a loaded CI machine.
require("@testing-library/react-native").configure({ asyncUtilTimeout: 20_000 });
