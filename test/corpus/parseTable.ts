/** Returns each row after the header, keyed by column name. No cell may contain `separator`. */
export function parseTable(text: string, separator: string) {
  const [columnNames, ...rows] = text
    .trimEnd()
    .split(/\r?\n/)
    .map(line => line.split(separator));
  return rows.map(cells =>
    Object.fromEntries(columnNames.map((name, index) => [name, cells[index]])),
  );
}
