import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { ApiError, PRO_PRODUCT_ID } from '@shift-planner/protocol';
import type { X509Certificate } from 'node:crypto';
import type { AppleStore, PurchaseStatement } from './stores';

interface AppleStoreOptions {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Asks Apple's OCSP responder whether a signing certificate is revoked. */
  enableOnlineChecks: boolean;
}

/** App Review buys in Sandbox. In its other two environments the library accepts any signature. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/** A Sandbox notification has no `appAppleId`, so Production refuses it as another app's. */
const ENVIRONMENT_MISMATCHES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

const REVOCATION_TYPES: string[] = [NotificationTypeV2.REFUND, NotificationTypeV2.REVOKE];
const HANDLED_TYPES: string[] = [...REVOCATION_TYPES, NotificationTypeV2.REFUND_REVERSED];

/**
 * The library throws a plain error for an OCSP response that it cannot read, such as `tryLater` or
 * a truncated body, and then reports a failed signature. That is an outage, and no verdict.
 */
class OutageAwareVerifier extends SignedDataVerifier {
  protected override async checkOCSPStatus(certificate: X509Certificate, issuer: X509Certificate) {
    try {
      await super.checkOCSPStatus(certificate, issuer);
    } catch (error) {
      if (error instanceof VerificationException) throw error;
      throw new VerificationException(
        VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
        error as Error,
      );
    }
  }
}

/** The library checks neither the product nor the revocation date. */
function createStatement(transaction: JWSTransactionDecodedPayload): PurchaseStatement | null {
  const { productId, environment, originalTransactionId, signedDate, revocationDate } = transaction;
  if (productId !== PRO_PRODUCT_ID || !environment || !originalTransactionId || !signedDate) {
    return null;
  }
  return {
    purchaseKey: `apple/${environment}/${originalTransactionId}`,
    accountKey: `apple/${environment}/${transaction.appTransactionId ?? originalTransactionId}`,
    statedAt: new Date(signedDate),
    revokedAt: revocationDate === undefined ? null : new Date(revocationDate),
  };
}

async function decodeNotification(verifier: SignedDataVerifier, signedPayload: string) {
  const notification = await verifier.verifyAndDecodeNotification(signedPayload);
  const { notificationType = '', data } = notification;
  if (!HANDLED_TYPES.includes(notificationType) || !data?.signedTransactionInfo) return null;

  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  const statement = createStatement(transaction);
  if (!statement) return null;
  const isRevoked = REVOCATION_TYPES.includes(notificationType);
  return {
    ...statement,
    revokedAt: isRevoked ? (statement.revokedAt ?? statement.statedAt) : null,
  };
}

export function createAppleStore(options: AppleStoreOptions): AppleStore {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  const verifiers = ENVIRONMENTS.map(
    (environment) =>
      new OutageAwareVerifier(
        rootCertificates,
        enableOnlineChecks,
        environment,
        bundleId,
        appAppleId,
      ),
  );

  async function verifyInAnyEnvironment<Result>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result | 'invalid'> {
    for (const verifier of verifiers) {
      try {
        return await decodePayload(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new ApiError('storeUnavailable', 'the OCSP request failed', { cause: error });
        }
        if (!ENVIRONMENT_MISMATCHES.includes(error.status)) break;
      }
    }
    return 'invalid';
  }

  return {
    verifyProof: (proof) =>
      verifyInAnyEnvironment(
        async (verifier) =>
          createStatement(await verifier.verifyAndDecodeTransaction(proof)) ?? 'invalid',
      ),
    verifyNotification: (signedPayload) =>
      verifyInAnyEnvironment((verifier) => decodeNotification(verifier, signedPayload)),
  };
}
