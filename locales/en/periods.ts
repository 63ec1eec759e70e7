export const periods = {
  label: "Period",
  day: "Today",
  week: "Week",
  month: "Month",
  all: "All",
  custom: "Dates",
};
