import "expo-router/testing-library";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// expo-router's testing library installs a Reanimated mock whose shared values do not
// survive a render. The real library runs in Jest on fake timers.
jest.dontMock("react-native-reanimated");
require("react-native-reanimated").setUpTests();
