// AsyncStorage as its iOS and Android sources behave, down to the single writes between which a kill can fall.

const IN_FILE = Symbol('the value is in a file of its own');
const IOS_INLINE_LIMIT = 1024;
const ANDROID_READ_LIMIT = 2_000_000;
const forever = () => new Promise<never>(() => {});

class Killed extends Error {}

export class FakeStorage {
  /** Every write fails. */
  isFull = false;
  /** Every read fails. */
  isBroken = false;
  unreadableKeys = new Set<string>();
  /** Strikes at the given write to disk, counted from now, and resets itself. */
  fault: { kind: 'kill' | 'fail'; atWrite: number } | null = null;
  isKilled = false;
  diskWrites = 0;

  private savedManifest = new Map<string, string | typeof IN_FILE>();
  private manifest = new Map(this.savedManifest);
  private files = new Map<string, string>();

  constructor(private os: string = 'ios') {}

  /** Forgets what was only in memory. */
  restart() {
    this.manifest = new Map(this.savedManifest);
    this.isKilled = false;
    this.fault = null;
  }

  contents(): Record<string, string> {
    return Object.fromEntries(
      [...this.manifest.keys()].map((key) => [key, this.valueOf(key)]).filter(([, value]) => value),
    );
  }

  private valueOf(key: string) {
    const value = this.manifest.get(key);
    return (value === IN_FILE ? this.files.get(key) : value) ?? null;
  }

  private toDisk(write: () => void): boolean {
    this.diskWrites += 1;
    if (this.fault && (this.fault.atWrite -= 1) === 0) {
      const { kind } = this.fault;
      this.fault = null;
      if (kind === 'kill') throw new Killed();
      return false;
    }
    if (!this.isFull) write();
    return !this.isFull;
  }

  private saveManifest = () => this.toDisk(() => (this.savedManifest = new Map(this.manifest)));

  private async change(changes: [string, string | null][]) {
    await Promise.resolve();
    if (this.isKilled) return forever();
    try {
      const isWritten = this.os === 'ios' ? this.changeAsIos(changes) : this.changeAsAndroid(changes);
      if (!isWritten) throw new Error('database or disk is full');
    } catch (error) {
      if (!(error instanceof Killed)) throw error;
      this.isKilled = true;
      return forever();
    }
  }

  private changeAsAndroid(changes: [string, string | null][]) {
    return this.toDisk(() => {
      for (const [key, value] of changes)
        void (value === null ? this.manifest.delete(key) : this.manifest.set(key, value));
      this.savedManifest = new Map(this.manifest);
    });
  }

  // Carries on after an error, rolls nothing back, and keeps a value in memory that never reached the disk.
  private changeAsIos(changes: [string, string | null][]) {
    let isWritten = true;
    for (const [key, value] of changes) {
      if (value !== null && value.length > IOS_INLINE_LIMIT) {
        if (this.toDisk(() => this.files.set(key, value))) this.manifest.set(key, IN_FILE);
        else isWritten = false;
        continue;
      }
      if (this.manifest.get(key) === IN_FILE) this.toDisk(() => this.files.delete(key));
      void (value === null ? this.manifest.delete(key) : this.manifest.set(key, value));
    }
    return this.saveManifest() && isWritten;
  }

  multiSet = (pairs: [string, string][]) => this.change(pairs);
  removeItem = (key: string) => this.change([[key, null]]);

  getAllKeys = async () => {
    if (this.isBroken) throw new Error('Database Error');
    return [...this.manifest.keys()];
  };

  getItem = async (key: string) => {
    const value = this.valueOf(key);
    const isTooBig = this.os === 'android' && (value?.length ?? 0) > ANDROID_READ_LIMIT;
    if (this.isBroken || isTooBig || (value !== null && this.unreadableKeys.has(key)))
      throw new Error('Failed to read');
    return value;
  };

  multiGet = (keys: string[]) => Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
}
