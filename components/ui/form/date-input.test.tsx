import { DateInput } from "@/components/ui";
import { openDatePicker } from "@/testing/date-picker";
import { renderUi } from "@/testing/render-ui";

async function openPicker(props) {
  await renderUi(<DateInput label="Date" value="" onChange={jest.fn()} {...props} />);
  return openDatePicker("Date");
}

it("opens on the nearest allowed date when the value is outside the range", async () => {
  const picker = await openPicker({ today: "2026-03-15", minimumDate: "2026-04-01" });
  expect(picker.value).toEqual(new Date(2026, 3, 1, 12));
});

it("lowers a minimum that is above the maximum", async () => {
  const picker = await openPicker({ minimumDate: "2026-03-16", maximumDate: "2026-03-15" });
  expect(picker.minimumDate).toEqual(new Date(2026, 2, 15));
  expect(picker.maximumDate).toEqual(new Date(2026, 2, 15, 23, 59, 59, 999));
});
