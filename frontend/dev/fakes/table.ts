/** The storage under a stand-in: a Map in tests and IndexedDB in the browser preview. */
export interface Table<Value> {
  listKeys(): Promise<string[]>
  getValues(keys: readonly string[]): Promise<(Value | undefined)[]>
  setEntries(entries: [string, Value][]): Promise<void>
  deleteKeys(keys: readonly string[]): Promise<void>
}

export type TableFactory = <Value>(name: string) => Table<Value>

export function createMemoryTable<Value>(): Table<Value> {
  const rows = new Map<string, Value>()
  return {
    listKeys: async () => [...rows.keys()],
    getValues: async (keys) => keys.map((key) => rows.get(key)),
    setEntries: async (entries) => entries.forEach(([key, value]) => rows.set(key, value)),
    deleteKeys: async (keys) => keys.forEach((key) => rows.delete(key))
  }
}

export async function getValue<Value>(table: Table<Value>, key: string): Promise<Value | null> {
  const [value] = await table.getValues([key])
  return value ?? null
}

export async function listValues<Value>(table: Table<Value>): Promise<Value[]> {
  const values = await table.getValues(await table.listKeys())
  return values.filter((value) => value !== undefined)
}
