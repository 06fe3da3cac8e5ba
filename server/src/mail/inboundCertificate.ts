import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { isDeepStrictEqual } from 'node:util';
import type { FastifyBaseLogger } from 'fastify';
import { SetupError } from '../setupError';

export type CertificateFiles = { certFile: string; keyFile: string };
type Certificate = { cert: string; key: string };

const readBoth = ({ certFile, keyFile }: CertificateFiles): Certificate => ({
  cert: readFileSync(certFile, 'utf8'),
  key: readFileSync(keyFile, 'utf8'),
});

function checked(certificate: Certificate): Certificate {
  // Given nothing, smtp-server would use a certificate whose key is public.
  if (!certificate.cert || !certificate.key) {
    throw new Error('one of the files is empty');
  }
  createSecureContext(certificate);
  return certificate;
}

export function readCertificate(files: CertificateFiles): Certificate {
  try {
    return checked(readBoth(files));
  } catch (cause) {
    throw SetupError.because(
      'INBOUND_TLS_CERT_FILE and INBOUND_TLS_KEY_FILE must name a PEM certificate and its key',
      cause,
    );
  }
}

type FollowedCertificate = {
  first: Certificate;
  /** Looks at the files again, and calls `use` if they hold a new pair that fits. */
  ifRenewed(use: (certificate: Certificate) => void): void;
};

export function followCertificate(
  files: CertificateFiles,
  log: FastifyBaseLogger,
): FollowedCertificate {
  let seen = readCertificate(files);
  return {
    first: seen,
    ifRenewed(use) {
      try {
        const found = readBoth(files);
        if (!isDeepStrictEqual(found, seen)) {
          seen = found;
          use(checked(found));
        }
      } catch (err) {
        log.warn({ err }, 'Inbound mail keeps its old certificate');
      }
    },
  };
}
