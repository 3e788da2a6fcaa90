/** Returns the distinct steps of the query plans of every statement that `read` executes. */
export async function listPlanSteps(database, read) {
  const steps = new Set();
  for (const { sql, parameters } of await database.recordStatements(read)) {
    for (const { detail } of await database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)) {
      steps.add(detail);
    }
  }
  return [...steps];
}
