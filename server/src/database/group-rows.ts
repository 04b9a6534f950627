/** Groups `rows` by their value in `column`, and keeps their order. Node 20 has no `Map.groupBy`. */
export function groupRows<Row, Column extends keyof Row>(
  rows: Row[],
  column: Column,
): Map<Row[Column], Row[]> {
  const groups = new Map<Row[Column], Row[]>();
  for (const row of rows) {
    const group = groups.get(row[column]);
    if (group) group.push(row);
    else groups.set(row[column], [row]);
  }
  return groups;
}
