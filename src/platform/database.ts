export type SqlValue = string | number | null;

/** One SQLite connection. The caller serialises statements and manages transactions. */
export interface DatabaseConnection {
  /** Runs one statement and returns its rows, each as an array in column order. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs one or more statements that have no parameters. */
  execute(script: string): Promise<void>;
  close(): Promise<void>;
}
