import { fireEvent, screen } from "@testing-library/react-native";

import { CardRow, ListScreen } from "@/components/ui";
import { renderUi } from "@/testing/render-ui";

function renderList(query, searchText = "") {
  return renderUi(
    <ListScreen
      title="Suppliers"
      query={{ isError: false, refetch: jest.fn(), ...query }}
      search={{ value: searchText, onChangeText: jest.fn(), placeholder: "Name" }}
      getKey={(name) => name}
      renderItem={(name) => <CardRow title={name} />}
      empty={{ icon: "local-shipping", title: "No suppliers yet" }}
    />,
  );
}

it("shows a skeleton while loading", async () => {
  await renderList({ data: undefined });
  expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("shows the rows", async () => {
  await renderList({ data: ["Petra Electric"] });
  expect(await screen.findByText("Petra Electric")).toBeOnTheScreen();
});

it("shows the empty state when there are no rows", async () => {
  await renderList({ data: [] });
  expect(await screen.findByText("No suppliers yet")).toBeOnTheScreen();
});

it("shows no results when a search matches nothing", async () => {
  await renderList({ data: [] }, "zz");
  expect(await screen.findByText("No results")).toBeOnTheScreen();
});

it("offers a retry after an error", async () => {
  const refetch = jest.fn();
  await renderList({ isError: true, refetch });
  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));
  expect(refetch).toHaveBeenCalledTimes(1);
});
