/** Storage that a stream reuses for each of its blocks, so that they leave no garbage. */
export class ScratchBuffer {
  private storage = new Float32Array(0);

  /** Returns `length` zeros, which are valid until the next call. */
  getZeros(length: number): Float32Array {
    if (length > this.storage.length) this.storage = new Float32Array(length);
    return this.storage.subarray(0, length).fill(0);
  }
}
