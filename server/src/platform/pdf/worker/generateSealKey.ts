import {addYears} from 'date-fns/addYears';
import {subDays} from 'date-fns/subDays';
import type {PemKeyPair} from '../types';

const VALIDITY_YEARS = 30;

export async function generateSealKey(now: Date): Promise<PemKeyPair> {
  // Needed once in a deployment's life, so threads do not load it at start.
  const {generate} = await import('selfsigned');
  const pems = await generate(
    [{name: 'commonName', value: 'Hallkeep document seal'}],
    {
      keySize: 3072,
      algorithm: 'sha256',
      notBeforeDate: subDays(now, 1),
      notAfterDate: addYears(now, VALIDITY_YEARS),
      extensions: [
        {name: 'basicConstraints', cA: false},
        {name: 'keyUsage', digitalSignature: true, nonRepudiation: true},
      ],
    },
  );
  return {certificatePem: pems.cert, privateKeyPem: pems.private};
}
