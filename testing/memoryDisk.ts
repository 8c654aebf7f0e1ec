/** Named stores in memory, with a phone's ways of failing. */
export function memoryDisk() {
  const stores = {};
  let life = 0;
  const disk = {
    full: false,
    keysRead: [],
    keysWritten: [],
    contents: name => (stores[name] ??= new Map()),
    /** The process dies: what it had opened never answers or writes again. */
    cutOff: () => life++,
    open(name) {
      const [store, born] = [disk.contents(name), life];
      const call = action => async argument =>
        life === born ? action(argument) : new Promise(() => {});
      return {
        getAllKeys: call(() => [...store.keys()]),
        getMany: call(keys => {
          disk.keysRead.push(...keys);
          return Object.fromEntries(
            keys.map(key => [key, store.get(key) ?? null]),
          );
        }),
        setMany: call(texts => {
          if (disk.full) throw new Error('The disk is full.');
          disk.keysWritten.push(...Object.keys(texts));
          Object.entries(texts).forEach(([key, text]) => store.set(key, text));
        }),
        removeMany: call(keys => keys.forEach(key => store.delete(key))),
        clear: call(() => store.clear()),
      };
    },
  };
  return disk;
}
