import {X509Certificate, sign} from 'node:crypto';
import {P12Signer, PDF} from '@libpdf/core';
import type {Signer} from '@libpdf/core';
import {move} from 'piscina';
import type {SealKey, SealRequest} from '../types';
import {FontSet} from './FontSet';
import {openPdf} from './openPdf';
import {appendContent} from './renderContent';
import {stampSignatures} from './stampSignatures';

async function createSigner(key: SealKey): Promise<Signer> {
  if ('pkcs12' in key) {
    return P12Signer.create(key.pkcs12, key.password);
  }
  return {
    certificate: new Uint8Array(new X509Certificate(key.certificatePem).raw),
    keyType: 'RSA',
    signatureAlgorithm: 'RSASSA-PKCS1-v1_5',
    sign: async (data, algorithm) =>
      new Uint8Array(sign(algorithm, data, key.privateKeyPem)),
  };
}

async function buildStampedPdf({original, stamps, appendix}: SealRequest) {
  const pdf = await openPdf(original);
  const fonts = new FontSet(pdf);
  stampSignatures(pdf, fonts, stamps);
  appendContent(pdf, fonts, appendix);
  return pdf.save({subsetFonts: true});
}

/** Stamps the signatures, adds the appendix, and applies one PAdES B-B seal over it all. */
export async function sealPdf(request: SealRequest) {
  // Saved and reloaded first, because `sign` would embed the fonts whole.
  const pdf = await PDF.load(await buildStampedPdf(request));
  const {bytes} = await pdf.sign({
    signer: await createSigner(request.key),
    level: 'B-B',
    reason: 'Completed in Hallkeep',
    signingTime: request.sealedAt,
  });
  // `bytes` views a buffer of twice its length, all of which a reply would copy.
  return move(bytes) as Uint8Array;
}
