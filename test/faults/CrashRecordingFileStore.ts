import { MemoryFileStore } from '../../dev/fake/MemoryFileStore';

/** An odd count, so that the cut falls inside a sample. */
function getFirstHalf(bytes) {
  return bytes.subarray(0, (bytes.length >> 1) | 1);
}

/** Collects what the next launch would find if the app were terminated at each file operation. */
export class CrashRecordingFileStore extends MemoryFileStore {
  crashStates = null;

  static copyFiles(source) {
    return Object.assign(new CrashRecordingFileStore(), { files: source.clone().files });
  }

  /** Returns `{ description, files }` before each mutation, halfway through each write, and at the end. */
  async recordCrashStates(run) {
    const crashStates = [];
    this.crashStates = crashStates;
    this.onMutation = ({ operation, path }) => this.addCrashState(`before ${operation} of ${path}`);
    await run();
    this.addCrashState('at the end');
    this.crashStates = null;
    return crashStates;
  }

  open(path, mode) {
    const handle = super.open(path, mode);
    const write = (byteOffset, bytes) => {
      const files = this.addCrashState(`halfway through a write to ${path}`);
      files?.files.get(path).write(byteOffset, getFirstHalf(bytes));
      handle.write(byteOffset, bytes);
    };
    return { ...handle, write };
  }

  writeBytes(path, bytes) {
    this.addCrashState(`halfway through replacing ${path}`)?.writeBytes(path, getFirstHalf(bytes));
    super.writeBytes(path, bytes);
  }

  addCrashState(description) {
    if (!this.crashStates) return null;
    const files = this.clone();
    this.crashStates.push({ description, files });
    return files;
  }
}
