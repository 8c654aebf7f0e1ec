/** Named stores in memory, with a phone's ways of failing. */
export function memoryDisk() {
  const stores = {};
  let life = 0;
  const disk = {
    full: false,
    unreadable: false,
    /** Called before each write, so that a test can make that one fail. */
    beforeWrite() {},
    keysRead: [],
    keysWritten: [],
    contents: name => (stores[name] ??= new Map()),
    /** The process dies: what it had opened never answers or writes again. */
    cutOff: () => life++,
    /** Meets the work's nth write with a kill or a full disk. False if it made fewer writes. */
    async interrupt(work, mishap, nth) {
      let writes = 0;
      await new Promise((resolve, reject) => {
        disk.beforeWrite = () => {
          if (++writes !== nth) return;
          if (mishap === 'kill') resolve(disk.cutOff());
          else disk.full = true;
        };
        work().then(resolve, error => (disk.full ? resolve() : reject(error)));
      });
      Object.assign(disk, { full: false, beforeWrite() {} }).cutOff();
      return writes >= nth;
    },
    open(name) {
      const [store, born] = [disk.contents(name), life];
      const call = action => async argument =>
        life === born ? action(argument) : new Promise(() => {});
      return {
        getAllKeys: call(() => [...store.keys()]),
        getMany: call(keys => {
          if (disk.unreadable) throw new Error('The disk did not answer.');
          if (keys.length > 999) throw new Error('Too many SQL variables.');
          disk.keysRead.push(...keys);
          return Object.fromEntries(
            keys.map(key => [key, store.get(key) ?? null]),
          );
        }),
        setMany: call(texts => {
          disk.beforeWrite(texts);
          if (life !== born) return new Promise(() => {});
          if (disk.full) throw new Error('The disk is full.');
          disk.keysWritten.push(...Object.keys(texts));
          Object.entries(texts).forEach(([key, text]) => store.set(key, text));
        }),
        removeMany: call(keys => keys.forEach(key => store.delete(key))),
        clear: call(() => {
          if (disk.unreadable) throw new Error('The disk did not answer.');
          store.clear();
        }),
      };
    },
  };
  return disk;
}
