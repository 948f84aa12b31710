import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './types';

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(String(name)) });

/**
 * For a query on a hot path: Kysely takes longer to build a query than the database to run it, so build it once.
 * `build` sees placeholders, not values. It may only pass each parameter on, never test, spread or compute with it.
 */
export function prepare<Params extends object, Row>(build: (db: Db, params: Params) => Compilable<Row>) {
  const compiledByDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Db, params: Params): Promise<Row[]> => {
    const dialect = db.getExecutor().adapter;
    const compiled = compiledByDialect.get(dialect) ?? build(db, placeholders as Params).compile();
    compiledByDialect.set(dialect, compiled);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}

/** A prepared insert of one whole row, whose columns are those of the first row given. */
export function prepareInsert<Row extends object, Result>(build: (db: Db, row: Row) => Compilable<Result>) {
  let run: ((db: Db, row: Row) => Promise<Result[]>) | undefined;
  return (db: Db, row: Row): Promise<Result[]> => {
    const columns = () => Object.keys(row).map((name) => [name, new Placeholder(name)]);
    run ??= prepare<Row, Result>((builder) => build(builder, Object.fromEntries(columns()) as Row));
    return run(db, row);
  };
}
