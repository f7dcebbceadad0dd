// react-native-sqlite-storage, used through its callbacks: its promise mode resolves even when
// opening fails.

function toError(failure) {
  const error = new Error(failure.message);
  error.isDiskFull = /disk is full|SQLITE_FULL/i.test(failure.message);
  return error;
}

function selectRows(connection, sql, params = []) {
  return new Promise((resolve, reject) => {
    connection.executeSql(
      sql,
      params,
      result => resolve(result.rows.raw()),
      failure => reject(toError(failure)),
    );
  });
}

// Each statement is sent only once the one before has succeeded. `sqlBatch` runs on after a
// failure, and a full disk can end the transaction, so a later DELETE would take effect alone.
function runTransaction(connection, statements) {
  return new Promise((resolve, reject) => {
    let statementFailure;
    const runFrom = (transaction, index) => {
      if (index === statements.length) return;
      const [sql, params = []] = statements[index];
      transaction.executeSql(
        sql,
        params,
        () => runFrom(transaction, index + 1),
        failure => {
          statementFailure = failure;
        },
      );
    };
    connection.transaction(
      transaction => runFrom(transaction, 0),
      failure => reject(toError(statementFailure ?? failure)),
      resolve,
    );
  });
}

export function createSqlite({ sqlite }) {
  return {
    async open(name) {
      const connection = await new Promise((resolve, reject) => {
        // iOS leaves the default location out of device backups.
        sqlite.openDatabase({ name, location: 'Library' }, resolve, failure =>
          reject(toError(failure)),
        );
      });
      return {
        all: (sql, params) => selectRows(connection, sql, params),
        batch: statements => runTransaction(connection, statements),
      };
    },
  };
}
