// Columns are snake_case and record properties camelCase. Keys inside JSON values are not converted.

function toCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
}

function toSnakeCase(propertyName) {
  return propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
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

/** Serializes records that have the same properties as the argument of `json_populate_recordset`. */
export function toRowsJson(records) {
  const namePairs = Object.keys(records[0] ?? {}).map((name) => [name, toSnakeCase(name)]);
  return JSON.stringify(
    records.map((record) => Object.fromEntries(namePairs.map(([name, columnName]) => [columnName, record[name]]))),
  );
}
