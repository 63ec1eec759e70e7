import { act } from "@testing-library/react-native";

import { renderScreen } from "@/testing/render-screen";

import { selectRoleRoutes } from "./role-routes";
import { ROUTES } from "./routes";

test("reaches a tab by its name from a screen on the stack", async () => {
  const { navigation } = await renderScreen("Sync");

  await act(async () => navigation.navigate("Customers", { filter: "overdue" }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Customers",
    params: { filter: "overdue" },
  });
});

test.each(["merchant", "rep", "customer"])(
  "the %s's routes have distinct names and paths",
  (role) => {
    const { tabs, stackRoutes } = selectRoleRoutes(ROUTES, role);
    const routes = [...tabs.map(({ route }) => route), ...stackRoutes];

    expect(new Set(routes.map(({ name }) => name)).size).toBe(routes.length);
    expect(new Set(routes.map(({ path }) => path)).size).toBe(routes.length);
  },
);
