/** At 14 columns a row, a batch stays far below SQLite's limit of 32,766 bound parameters. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
