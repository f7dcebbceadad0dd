const NETWORK_CODES = ['ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ECONNREFUSED'];
const NETWORK_CALLS = ['connect', 'getaddrinfo'];

// Connection exceptions, insufficient resources, and shutdowns or cancelled statements.
const AWAY_SQL_STATE = /^(08|53|57)\w{3}$/;

// pg gives these errors no code.
const AWAY_MESSAGE = /^(Connection terminated|timeout exceeded when|Query read timeout)/;

/** Whether an error says that PostgreSQL cannot answer just now, so that a retry may work. */
export function isDatabaseAway(error) {
  return (
    NETWORK_CODES.includes(error.code) ||
    NETWORK_CALLS.includes(error.syscall) ||
    AWAY_SQL_STATE.test(error.code) ||
    AWAY_MESSAGE.test(error.message)
  );
}
