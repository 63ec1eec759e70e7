import { ROUTES } from "@/navigation/routes";

import { CATALOGUE } from "./catalogue";

test.each(["merchant", "rep", "customer"] as const)(
  "has a target for every route of the %s",
  (role) => {
    const targetPaths = Object.values(CATALOGUE[role]).map((target) => target.split(/[?>]/)[0]);
    const uncoveredRoutes = ROUTES.filter(({ roles, path }) => {
      const pattern = new RegExp(`^/${path.replace(/:\w+/g, "[^/]+")}$`);
      return roles.includes(role) && !targetPaths.some((target) => pattern.test(target ?? ""));
    });
    expect(uncoveredRoutes.map(({ name }) => name)).toEqual([]);
  },
);
