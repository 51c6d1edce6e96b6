/** Reads and writes whole rows as JSON. On wide tables, Drizzle's work per column dominates the cost. */
import {
  getTableColumns,
  sql,
  type InferInsertModel,
  type InferSelectModel,
  type SQL,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { createBatcher } from './batching';
import type { Database } from './database';

type JsonRow = Record<string, unknown>;

/** JSON holds every column type as the code does, except the custom `instant`. */
const listColumns = (table: PgTable) =>
  Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    sqlName: toSnakeCase(key),
    converter: column.dataType === 'custom' ? column : undefined,
  }));

/** A select field that holds a whole row of `table`. It is read from `subquery` if one is given, and is null if there is no row. */
export function selectRow<Table extends PgTable>(table: Table, subquery?: SQL) {
  const columns = listColumns(table);
  const field = subquery
    ? sql`(select to_json(selected) from ${subquery} as selected)`
    : sql`to_json(${table})`;
  return field.mapWith((json: JsonRow) => {
    const row: JsonRow = {};
    for (const { key, sqlName, converter } of columns) {
      const value = json[sqlName];
      row[key] = converter && value !== null ? converter.mapFromDriverValue(value) : value;
    }
    return row as InferSelectModel<Table>;
  });
}

/** Returns a function that inserts one row into `table`, and resolves with the stored row. */
export const batchInserts = <Table extends PgTable>(table: Table) => {
  const row = selectRow(table);
  return createBatcher(async (db: Database, values: InferInsertModel<Table>[]) => {
    const inserted = await db.insert<PgTable>(table).values(values).returning({ row });
    return inserted.map((result) => result.row);
  });
};

/** Returns a function that applies a change to the row of `table` with that `id`. */
export function batchUpdates<Table extends PgTable>(table: Table) {
  const columns = listColumns(table);

  function encodeChange(change: JsonRow) {
    const json: JsonRow = {};
    for (const { key, sqlName, converter } of columns) {
      const value = change[key];
      json[sqlName] = converter && value != null ? converter.mapToDriverValue(value) : value;
    }
    return json;
  }

  return createBatcher(
    async (db: Database, changes: (Partial<InferSelectModel<Table>> & { id: string })[]) => {
      const changedColumns = columns.filter(
        ({ key }) => key !== 'id' && changes.some((change) => key in change),
      );
      const names = sql.join(
        changedColumns.map(({ sqlName }) => sql.identifier(sqlName)),
        sql`, `,
      );
      // jsonb_populate_record keeps the row's own value for each column that its change omits.
      await db.execute(sql`
      update ${table} set (${names}) = (select ${names} from jsonb_populate_record(${table}, change))
      from jsonb_array_elements(${JSON.stringify(changes.map(encodeChange))}) as change
      where id = any(${sql.param(changes.map(({ id }) => id))}) and id = (change ->> 'id')::uuid`);
      return changes.map(() => undefined);
    },
  );
}
