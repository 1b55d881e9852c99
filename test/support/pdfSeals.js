import {ContentInfo, SignedData} from 'pkijs';

const BYTE_RANGE = /\/ByteRange\s*\[\s*0\s+(\d+)\s+(\d+)\s+(\d+)\s*\]/g;

async function verifySeal(bytes, [gapStart, gapEnd, tailLength]) {
  const hex = bytes.toString('latin1', gapStart + 1, gapEnd - 1);
  const {content} = ContentInfo.fromBER(Buffer.from(hex, 'hex'));
  const signedData = new SignedData({schema: content});
  const signedBytes = Buffer.concat([
    bytes.subarray(0, gapStart),
    bytes.subarray(gapEnd, gapEnd + tailLength),
  ]);
  const [commonName] = signedData.certificates[0].subject.typesAndValues;
  return {
    isValid: await signedData.verify({
      signer: 0,
      data: new Uint8Array(signedBytes).buffer,
    }),
    coversWholeFile: gapEnd + tailLength === bytes.length,
    commonName: commonName.value.valueBlock.value,
  };
}

/** Verifies each digital signature of a PDF against the bytes that it covers. */
export const verifySeals = bytes =>
  Promise.all(
    [...bytes.toString('latin1').matchAll(BYTE_RANGE)].map(match =>
      verifySeal(bytes, match.slice(1).map(Number)),
    ),
  );
