// A short way for migrations to declare columns and indexes.
import { sql } from 'kysely';
import { bytesType, keyType } from './dialect.js';

const sqlType = (db, type) =>
  ({ text: keyType(db), json: 'jsonb', float: 'double precision', bytes: bytesType(db) })[type] ??
  type;

/**
 * A column is "type", "type?" when it may be null, "type=default" with an SQL default, or ">table"
 * for a foreign key. Instants, dates and decimals are text, so both databases keep them exactly.
 */
const withColumn =
  (db) =>
  (builder, [name, declaration]) => {
    const [, table, type, nullable, fallback] = declaration.match(
      /^(?:>(\w+)|(\w+))(\?)?(?:=(.+))?$/,
    );
    return builder.addColumn(name, sqlType(db, type ?? 'text'), (column) => {
      let built = nullable ? column : column.notNull();
      if (table) built = built.references(`${table}.id`);
      return fallback ? built.defaultTo(sql.raw(fallback)) : built;
    });
  };

export const createTable = (db, table, columns, primaryKey = ['id']) =>
  Object.entries(columns)
    .reduce(withColumn(db), db.schema.createTable(table))
    .addPrimaryKeyConstraint(`${table}_key`, primaryKey)
    .execute();

export const addColumns = async (db, table, columns) => {
  for (const column of Object.entries(columns))
    await withColumn(db)(db.schema.alterTable(table), column).execute();
};

export const createIndex = (db, table, name, columns, { unique, where } = {}) =>
  db.schema
    .createIndex(`${table}_${name}`)
    .on(table)
    .columns(columns)
    .$call((index) => (unique ? index.unique() : index))
    .$call((index) => (where ? index.where(sql.raw(where)) : index))
    .execute();
