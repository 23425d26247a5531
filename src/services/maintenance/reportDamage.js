import { EVENTS } from '@/core/events';

/** Returns the database port, which also emits `databaseDamaged` when a call finds damage. */
export function reportDamage({ database, events }) {
  function emitAndRethrow(error) {
    if (error.code === 'DATABASE_DAMAGED') {
      events.emit(EVENTS.databaseDamaged);
    }
    throw error;
  }

  return {
    ...database,
    query: (sql, parameters) => database.query(sql, parameters).catch(emitAndRethrow),
    executeBatch: (statements) => database.executeBatch(statements).catch(emitAndRethrow),
    compact: () => database.compact().catch(emitAndRethrow),
  };
}
