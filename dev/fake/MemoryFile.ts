/** A growable byte array. */
export class MemoryFile {
  byteCount = 0;
  private bytes = new Uint8Array(0);

  read(byteOffset: number, byteCount: number): Uint8Array<ArrayBuffer> {
    const source = this.bytes.subarray(
      byteOffset,
      Math.min(byteOffset + byteCount, this.byteCount),
    );
    const copy = new Uint8Array(source.length);
    copy.set(source);
    return copy;
  }

  write(byteOffset: number, bytes: Uint8Array): void {
    const endOffset = byteOffset + bytes.length;
    if (endOffset > this.bytes.length) {
      const grownBytes = new Uint8Array(Math.max(endOffset, this.bytes.length * 2));
      grownBytes.set(this.bytes);
      this.bytes = grownBytes;
    }
    this.bytes.set(bytes, byteOffset);
    this.byteCount = Math.max(this.byteCount, endOffset);
  }
}
