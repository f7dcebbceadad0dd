// Plays react-native-sqlite-storage's callback API on real SQLite, with the limits of the oldest
// Android that the app supports.
import initSqlJs from 'sql.js';

const ANDROID_ROW_LIMIT_CHARS = 2_000_000;
const MAX_PARAMETERS = 999;
const TOO_NEW_FOR_ANDROID = /\bDO (UPDATE|NOTHING)\b|\bRETURNING\b|\bOVER ?\(|\bjson_\w+\(/i;

const isWrite = sql => /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql);
const never = () => new Promise(() => {});

function toBound(value) {
  if (value === null || value === undefined) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'number' ? value : String(value);
}

function checkRowSize(row) {
  const chars = Object.values(row).reduce((sum, value) => sum + String(value).length, 0);
  if (chars > ANDROID_ROW_LIMIT_CHARS) throw new Error('Row too big to fit into CursorWindow');
}

export async function createSqliteStandIn({ os, disk, sqlJs }) {
  const { Database } = await initSqlJs(sqlJs);
  const faults = { isDiskFull: false, isOpenFailing: false, statementsUntilDeath: Infinity };
  const statements = [];
  let isLogging = false;

  function readRows(database, sql, values = []) {
    if (TOO_NEW_FOR_ANDROID.test(sql)) throw new Error(`syntax error in SQLite 3.9: ${sql}`);
    if (values.length > MAX_PARAMETERS) throw new Error('too many SQL variables');
    if (faults.isDiskFull && /^\s*(INSERT|UPDATE|DELETE|CREATE)\b/i.test(sql)) {
      throw new Error('database or disk is full');
    }
    const isBoundAsText = os === 'android' && !isWrite(sql);
    const params = values.map(toBound).map(value => (isBoundAsText ? String(value ?? '') : value));
    const statement = database.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      if (os === 'android') rows.forEach(checkRowSize);
      return rows;
    } finally {
      statement.free();
    }
  }

  async function execute(database, sql, values) {
    if (faults.statementsUntilDeath-- <= 0) await never();
    if (isLogging) statements.push(sql);
    const rows = readRows(database, sql, values);
    return { rows: { length: rows.length, item: index => rows[index], raw: () => rows } };
  }

  function connect(diskKey) {
    // sql.js writes into the bytes that it is given, and the disk must only change on a commit.
    const database = new Database(disk.get(diskKey)?.slice());
    let queue = Promise.resolve();
    const enqueue = (work, onSuccess, onError) => {
      queue = queue.then(work).then(onSuccess, onError);
    };

    async function runTransaction(fill) {
      const pending = [];
      const transaction = { executeSql: (...request) => pending.push(request) };
      database.run('BEGIN');
      fill(transaction);
      for (const [sql, values, onSuccess, onError] of pending) {
        const result = await execute(database, sql, values).catch(error => {
          database.run('ROLLBACK');
          onError?.(error);
          throw error;
        });
        onSuccess?.(transaction, result);
      }
      await execute(database, 'COMMIT');
      disk.set(diskKey, database.export());
    }

    return {
      executeSql: (sql, values, onSuccess, onError) =>
        enqueue(() => execute(database, sql, values), onSuccess, onError),
      transaction: (fill, onError, onSuccess) =>
        enqueue(() => runTransaction(fill), onSuccess, onError),
    };
  }

  return {
    library: {
      openDatabase({ name, location }, onSuccess, onError) {
        if (faults.isOpenFailing) onError(new Error('Could not open database'));
        else onSuccess(connect(`sqlite:${location}/${name}`));
      },
    },
    controls: {
      statements,
      startLog: () => (isLogging = true),
      setDiskFull: isFull => (faults.isDiskFull = isFull),
      failToOpen: isFailing => (faults.isOpenFailing = isFailing),
      /** After so many more statements nothing answers or reaches the disk, as after a kill. */
      dieAfter: count => (faults.statementsUntilDeath = count),
    },
  };
}
