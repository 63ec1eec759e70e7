import { fireEvent, screen } from "@testing-library/react-native";

import { usePreferences } from "@/store/preferences";
import { renderScreen } from "@/testing/render-screen";

test("stores the chosen theme", async () => {
  await renderScreen("Settings");

  fireEvent.press(screen.getByText("Theme"));
  fireEvent.press(await screen.findByRole("radio", { name: "Dark" }));

  expect(usePreferences.getState().theme).toBe("dark");
});
