// Builds WAV files independently of the app's own header code.

function encodeInteger(value, byteCount, isBigEndian = false) {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64LE(BigInt.asUintN(64, BigInt(value)));
  const lowBytes = bytes.subarray(0, byteCount);
  return isBigEndian ? lowBytes.reverse() : lowBytes;
}

export function createChunk(id, content, { size = content.length, isBigEndian = false } = {}) {
  const padding = Buffer.alloc(content.length % 2);
  return Buffer.concat([Buffer.from(id), encodeInteger(size, 4, isBigEndian), content, padding]);
}

function encodeSample(sample, { isFloat, bitsPerSample, isBigEndian }) {
  if (isFloat) {
    const floats = bitsPerSample === 32 ? Float32Array.of(sample) : Float64Array.of(sample);
    return isBigEndian ? Buffer.from(floats.buffer).reverse() : Buffer.from(floats.buffer);
  }
  const value = Math.round(sample * 2 ** (bitsPerSample - 1)) + (bitsPerSample === 8 ? 128 : 0);
  return encodeInteger(value, bitsPerSample / 8, isBigEndian);
}

/** `samples` are interleaved. `data` replaces their encoding; `dataSize` the chunk's size field. */
export function createWavFixture({
  samples = [],
  channelCount = 1,
  sampleRate = 48_000,
  bitsPerSample = 16,
  blockAlign = (channelCount * bitsPerSample) / 8,
  isFloat = false,
  formatTag = isFloat ? 3 : 1,
  riffId = 'RIFF',
  extensible = null,
  data = null,
  dataSize = undefined,
  chunksBeforeData = [],
  chunksAfterData = [],
  isFormatLast = false,
}) {
  const isBigEndian = riffId === 'RIFX';
  const encode = (value, byteCount) => encodeInteger(value, byteCount, isBigEndian);
  const encoding = { isFloat, bitsPerSample, isBigEndian };
  const content = data ?? Buffer.concat(Array.from(samples, (s) => encodeSample(s, encoding)));

  const formatFields = [
    encode(extensible ? 0xfffe : formatTag, 2),
    encode(channelCount, 2),
    encode(sampleRate, 4),
    encode(sampleRate * blockAlign, 4),
    encode(blockAlign, 2),
    encode(bitsPerSample, 2),
  ];
  if (extensible) {
    const { validBitCount = bitsPerSample, channelMask = 0 } = extensible;
    formatFields.push(encode(22, 2), encode(validBitCount, 2), encode(channelMask, 4));
    formatFields.push(encode(formatTag, 4), Buffer.from('00001000800000aa00389b71', 'hex'));
  }
  const formatChunk = createChunk('fmt ', Buffer.concat(formatFields), { isBigEndian });
  const sizes = Buffer.concat([encode(0, 8), encode(content.length, 8), Buffer.alloc(12)]);
  const size = riffId === 'RF64' ? 0xffff_ffff : dataSize;

  const body = Buffer.concat([
    Buffer.from('WAVE'),
    ...(riffId === 'RF64' ? [createChunk('ds64', sizes)] : []),
    ...(isFormatLast ? [] : [formatChunk]),
    ...chunksBeforeData,
    createChunk('data', content, { size, isBigEndian }),
    ...(isFormatLast ? [formatChunk] : []),
    ...chunksAfterData,
  ]);
  return new Uint8Array(createChunk(riffId, body, { isBigEndian }));
}
