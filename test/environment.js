const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let sqlitePromise;

/** sqlite-wasm is ESM-only, so it is imported here, outside Jest's module system, once per worker. */
async function loadSqlite() {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const sqlite3 = await initializeSqlite();
  // It would print each failed statement, whose error it also throws.
  sqlite3.config.warn = () => {};
  return sqlite3;
}

module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // A test file selects another zone with a `@time-zone Europe/London` docblock.
    process.env.TZ = context.docblockPragmas['time-zone'] ?? 'Asia/Jakarta';
  }

  async setup() {
    await super.setup();
    sqlitePromise ??= loadSqlite();
    this.global.sqlite3 = await sqlitePromise;
    // The sandbox has a copy of process.env, so a zone change during a test must happen here.
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
