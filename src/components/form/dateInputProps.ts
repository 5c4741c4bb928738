/** What the phone's date input and the browser's both take. */
export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD, HH:mm or blank. */
  value: string;
  invalid: boolean;
  onChange: (value: string) => void;
}
