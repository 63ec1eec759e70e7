export { ActionGrid, type Action, type ActionList } from "./action-grid";
export { ActionMenu, ActionMenuButton, OptionSheet, type SheetOption } from "./action-menu";
export { Avatar } from "./avatar";
export { Badge, type BadgeProps } from "./badge";
export { Banner } from "./banner";
export { Button, Fab, IconButton } from "./button";
export { Card, Columns, Divider, ListGroup } from "./card";
export { Chip, ChipGroup, ChipRow, type Option } from "./chip";
export { mergeClasses } from "./class-names";
export { ConfirmDialog, OverlayHost, useConfirm } from "./confirm";
export { Deferred } from "./deferred";
export { useConfirmDiscard, useDiscardGuard } from "./discard-guard";
export { useUnloadGuard } from "./unload-guard";
export {
  CurrencyField,
  MethodField,
  SegmentedField,
  SelectField,
  SwitchField,
  useCurrencyOptions,
} from "./form/choice-fields";
export { DateField } from "./form/date-field";
export { DateInput } from "./form/date-input";
export { Field, FormError } from "./form/field";
export type { FieldRule, FieldRules } from "./form/field-rules";
export { FormSheet, ReasonPrompt, SubmitButton } from "./form/form-sheet";
export { PickerButton } from "./form/picker-button";
export { AmountField, CountField, PercentField, PhoneField, TextField } from "./form/text-fields";
export { useZodForm, type ZodForm } from "./form/use-zod-form";
export { HeroCard, StatTile } from "./hero-card";
export { Icon, IconTile, type IconName } from "./icon";
export { Input, SearchField } from "./input";
export { KeyValue } from "./key-value";
export { CardRow, ListRow, type ListRowProps } from "./list-row";
export { ListScreen, QueryList } from "./list-screen";
export { Money, MoneyTotals } from "./money";
export { ProgressBar } from "./progress-bar";
export { Screen } from "./screen";
export { Section, SectionHeader } from "./section";
export { SegmentedControl } from "./segmented-control";
export { Sheet } from "./sheet";
export {
  EmptyState,
  ErrorState,
  NoResultsState,
  QueryState,
  SkeletonList,
  type EmptyStateProps,
  type QueryResult,
} from "./states";
export { Switch, SwitchRow } from "./switch";
export { Text } from "./text";
export { showToast } from "./toast";
export { Touchable } from "./touchable";
export { UiProvider } from "./ui-provider";
export { SplitView } from "./split-view";
