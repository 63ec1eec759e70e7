import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { Button, Sheet, Text } from "@/components/ui";
import { renderUi } from "@/testing/render-ui";
import { pressControl } from "@/testing/user-actions";

function ScreenWithSheet({ isDirty = false }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Entry" isDirty={isDirty} onClose={() => setIsOpen(false)}>
          <Text>Sheet content</Text>
        </Sheet>
      )}
    </>
  );
}

it("hides the screen from screen readers until the sheet closes", async () => {
  await renderUi(<ScreenWithSheet />);
  await pressControl("Open");
  expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
  await pressControl("Close");
  expect(screen.getByRole("button", { name: "Open" })).toBeOnTheScreen();
});

it("hides a sheet from screen readers until the dialog above it closes", async () => {
  await renderUi(<ScreenWithSheet isDirty />);
  await pressControl("Open");
  await pressControl("Close");
  expect(screen.queryByText("Sheet content")).toBeNull();
  await pressControl("Keep editing");
  expect(screen.getByText("Sheet content")).toBeOnTheScreen();
});
