/** ExpoSQLite's native classes on real SQLite. As on a phone, foreign keys start off and a run takes one step. */
export function sqliteModule(state) {
  class NativeStatement {
    async runAsync(_database, params) {
      this.statement.bind(Object.values(params));
      return { lastInsertRowId: 0, changes: 0, firstRowValues: this.statement.step() ? this.statement.get() : [] };
    }
    async getAllAsync() {
      const rows = [];
      while (this.statement.step()) rows.push(this.statement.get());
      return rows;
    }
    getColumnNamesAsync = async () => this.statement.getColumnNames();
    finalizeAsync = async () => void this.statement.free();
  }
  class NativeDatabase {
    initAsync = async () => void state.database.exec("pragma foreign_keys = off");
    execAsync = async (source) => void state.database.exec(source);
    prepareAsync = async (statement, source) => void (statement.statement = state.database.prepare(source));
  }
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: "/mock/document/SQLite",
    ensureDatabasePathExistsAsync: async () => state.opening,
  };
}
