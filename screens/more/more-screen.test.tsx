import { screen } from "@testing-library/react-native";

import { ROUTES } from "@/navigation/routes";
import { SECTIONS } from "@/navigation/sections";
import { renderScreen } from "@/testing/render-screen";
import { pressControl } from "@/testing/user-actions";

it("opens a section", async () => {
  const { navigation } = await renderScreen("More");
  await pressControl(/To collect/);
  expect(navigation.getCurrentRoute().name).toBe("ToCollect");
});

it("leaves the printer out on a device without Bluetooth printing", async () => {
  await renderScreen("More");
  expect(await screen.findByText("Settings")).toBeOnTheScreen();
  expect(screen.queryByText("Printer")).toBeNull();
});

it("links only to routes that a merchant has", () => {
  const routeNames = ROUTES.filter(({ roles }) => roles.includes("merchant")).map(
    ({ name }) => name,
  );
  expect(SECTIONS.filter(({ route }) => !routeNames.includes(route))).toEqual([]);
});
