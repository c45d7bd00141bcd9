import type {z} from 'zod';
import type {Persistence} from './persistence';

type Partitions = Record<string, unknown>;

/**
 * Wraps `persistence` for one store whose data is a record that only gains entries. Each entry is
 * its own document, `<key>/<name>`, and a write skips the entries whose reference is unchanged.
 */
export function createPartitionedPersistence(persistence: Persistence): Persistence {
  let storedPartitions: Partitions = {};

  return {
    ...persistence,
    readDocument: async <Data>(key: string, schema: z.ZodType<Data>) => {
      const allKeys = await persistence.listKeys();
      if (!allKeys.isReadable) {
        return allKeys;
      }
      const partitions: Partitions = {};
      // Sequential reads leave the JavaScript thread free between partitions.
      for (const partitionKey of allKeys.value.filter(name => name.startsWith(`${key}/`))) {
        const result = await persistence.readDocument(partitionKey, schema);
        if (!result.isReadable) {
          return result;
        }
        Object.assign(partitions, result.value);
      }
      storedPartitions = partitions;
      return {isReadable: true, value: partitions as Data};
    },
    writeDocument: (key, data) => {
      const partitions = data as Partitions;
      for (const [name, partition] of Object.entries(partitions)) {
        if (partition !== storedPartitions[name]) {
          persistence.writeDocument(`${key}/${name}`, {[name]: partition});
        }
      }
      storedPartitions = partitions;
    },
  };
}
