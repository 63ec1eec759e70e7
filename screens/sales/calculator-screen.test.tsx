import { screen } from "@testing-library/react-native";

import { renderScreen } from "@/testing/render-screen";
import { chooseOption, fillFields, pressControl } from "@/testing/user-actions";

async function enterTerms() {
  await renderScreen("Calculator");
  await chooseOption("USD");
  await fillFields({
    "Selling price": "1200",
    "Down payment": "200",
    Interest: "10",
    Months: "10",
    Cost: "950",
  });
}

it("shows the monthly payment, total, interest and profit", async () => {
  await enterTerms();

  expect(await screen.findByTestId("plan-summary")).toHaveTextContent(/110\.00 USD/);
  expect(screen.getByTestId("terms-total")).toHaveTextContent(/1,100\.00 USD/);
  expect(screen.getByText("100.00")).toBeOnTheScreen();
  expect(screen.getByTestId("terms-profit")).toHaveTextContent("Profit350.00 USD");
});

it("names an invalid term as it is typed", async () => {
  await enterTerms();
  await fillFields({ Months: "121" });

  expect(await screen.findByText("Enter a whole number from 1 to 120.")).toBeOnTheScreen();
  expect(screen.queryByTestId("plan-summary")).not.toBeOnTheScreen();
});

it("opens a sale with the same terms", async () => {
  await enterTerms();
  await pressControl("Open as new sale");

  await screen.findByText("Step 1 of 2 · terms");
  expect(screen.getByTestId("plan-summary")).toHaveTextContent(/110\.00 USD.*1,100\.00/);
  expect(screen.getByLabelText("Cost")).toHaveDisplayValue("950");
});
