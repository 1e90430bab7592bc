export type Row = Record<string, number | null>;
