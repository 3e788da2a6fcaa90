export const budgetsSchema: string[] = [
  // A row applies from its month until a later row. A NULL limitAmount removes the budget.
  `CREATE TABLE budgets (
    id TEXT PRIMARY KEY,
    categoryId TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
    month TEXT NOT NULL CHECK (
      month GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]' AND substr(month, 6) BETWEEN '01' AND '12'
    ),
    limitAmount INTEGER CHECK (limitAmount BETWEEN 1 AND 99999999999900),
    UNIQUE (categoryId, month)
  ) STRICT`,
];
