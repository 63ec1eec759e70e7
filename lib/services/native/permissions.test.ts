import { ensurePermission } from "./permissions";

function createModule(current, answer?) {
  return {
    getPermissionsAsync: async () => current,
    requestPermissionsAsync: jest.fn(async () => answer),
  };
}

test("does not request a permission that is granted", async () => {
  const module = createModule({ granted: true, canAskAgain: true });
  expect((await ensurePermission(module)).ok).toBe(true);
  expect(module.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("does not request a permission that only the system settings can grant", async () => {
  const module = createModule({ granted: false, canAskAgain: false });
  expect(await ensurePermission(module)).toEqual({
    ok: false,
    error: { code: "permission_denied", canAskAgain: false },
  });
  expect(module.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("returns the user's answer to an undecided permission", async () => {
  const module = createModule(
    { granted: false, canAskAgain: true },
    { granted: true, canAskAgain: true },
  );
  expect((await ensurePermission(module)).ok).toBe(true);
});
