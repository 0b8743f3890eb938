// Hermes's optimizer miscompiles some loops, so this compares the results of the numeric code with Node's.
import assert from "node:assert/strict";

import { computeNumericResults } from "./hermes/computeNumericResults";
import { listDifferences } from "./hermes/listDifferences";
import { runOnHermes } from "../benchmarks/runOnHermes";

const MAX_PRINTED_DIFFERENCE_COUNT = 10;

/** The VM ignores a rejected promise, so the entry prints the error. */
const HERMES_ENTRY_SOURCE = `
  import { computeNumericResults } from "../scripts/hermes/computeNumericResults";
  computeNumericResults().then(
    (results) => print(JSON.stringify({ results })),
    (error) => print(JSON.stringify({ errorStack: error.stack })),
  );
`;

async function checkHermes(): Promise<void> {
  const nodeResults = JSON.parse(JSON.stringify(await computeNumericResults()));
  const { results: hermesResults, errorStack } = JSON.parse(runOnHermes(HERMES_ENTRY_SOURCE));
  assert(hermesResults !== undefined, `computeNumericResults failed on Hermes: ${errorStack}`);

  for (const functionName of Object.keys(nodeResults)) {
    const differences = listDifferences(nodeResults[functionName], hermesResults[functionName], functionName);
    console.log(`${functionName}: ${differences.length} differences between Hermes and Node`);
    for (const difference of differences.slice(0, MAX_PRINTED_DIFFERENCE_COUNT)) console.error(`  ${difference}`);
    if (differences.length > 0) process.exitCode = 1;
  }
}

void checkHermes();
