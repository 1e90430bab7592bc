export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement, and returns its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  exec(script: string): Promise<void>;
}
