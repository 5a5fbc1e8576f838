// Columns are snake_case and record properties camelCase. Keys inside JSON values are not converted.

function toCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
}

/** Converts a pg result with `rowMode: 'array'` to records. */
export function toRecords({ fields, rows }) {
  const propertyNames = fields.map((field) => toCamelCase(field.name));
  return rows.map((row) => {
    const record = {};
    propertyNames.forEach((name, index) => (record[name] = row[index]));
    return record;
  });
}

/** Inserts any number of records with one statement and one parameter. `columnList` is comma-separated SQL. */
export function insertRecords(database, tableName, columnList, records) {
  const namePairs = columnList.match(/\w+/g).map((columnName) => [columnName, toCamelCase(columnName)]);
  const rows = records.map((record) =>
    Object.fromEntries(namePairs.map(([columnName, propertyName]) => [columnName, record[propertyName]])),
  );
  return database.execute(
    `insert into ${tableName} (${columnList})
     select ${columnList} from json_populate_recordset(null::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}
