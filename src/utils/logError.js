/** Writes a handled error to the device log. The app sends no crash reports. */
export function logError(operationName, error) {
  console.warn(`${operationName} failed: ${error?.message ?? error}`);
}

/** Runs a side effect whose failure must not fail its caller. Resolves to undefined on failure. */
export async function runOrLogError(operationName, runOperation) {
  try {
    return await runOperation();
  } catch (error) {
    logError(operationName, error);
    return undefined;
  }
}
