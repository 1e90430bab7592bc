export interface WhenInputProps {
  mode: "date" | "time";
  label: string;
  /** "2027-03-28" or "14:05", or blank. It is a wall time, in no zone. */
  value: string;
  onChange(value: string): void;
}
