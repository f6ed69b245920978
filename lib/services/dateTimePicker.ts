export interface DateTimePickerProps {}
