// Expo compiles `import.meta` to this global, which its runtime defines in a page but not in a worker.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
