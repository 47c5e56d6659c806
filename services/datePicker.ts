/** A modal date picker, open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: "date" | "datetime";
  value: Date;
  maximumValue?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
