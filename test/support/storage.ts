/** Lets the reads and writes under way end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Stands in for AsyncStorage. `fault` runs before each call, and may throw or delay it. */
export const storage = {
  rows: {},
  fault: undefined,

  reset(rows = {}) {
    storage.rows = { ...rows };
    storage.fault = undefined;
  },
  dataOf: (name) => JSON.parse(storage.rows[name]).data,
  failOnce(call, name) {
    storage.fault = (...made) => {
      if (made[0] !== call || made[1] !== name) return;
      storage.fault = undefined;
      throw new Error('The storage failed');
    };
  },
  failAlways(call) {
    storage.fault = (made) => {
      if (made === call) throw new Error('The storage failed');
    };
  },

  async getItem(name) {
    await storage.fault?.('read', name);
    return storage.rows[name] ?? null;
  },
  async setItem(name, value) {
    await storage.fault?.('write', name);
    storage.rows[name] = value;
  },
  async removeItem(name) {
    await storage.fault?.('remove', name);
    delete storage.rows[name];
  },
  async getAllKeys() {
    await storage.fault?.('list');
    return Object.keys(storage.rows);
  },
};
