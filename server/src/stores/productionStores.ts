import { auth } from '@googleapis/androidpublisher';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { createAppleStore } from './appleStore';
import { createGoogleStore, GOOGLE_TIMEOUT_MS } from './googleStore';
import type { Stores } from './stores';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().refine((key) => createPrivateKey(key).asymmetricKeyType === 'rsa'),
});

/** A variable that names files. If `readValue` throws, the variable is invalid. */
function createFileField<Value>(expectation: string, readValue: (variable: string) => Value) {
  return z.string().transform((variable, context) => {
    try {
      return readValue(variable);
    } catch {
      // A JSON syntax error would quote the private key.
      context.addIssue(`"${variable}" must name ${expectation}`);
      return z.NEVER;
    }
  });
}

export const storeConfigShape = {
  APPLE_BUNDLE_ID: z.string().min(1),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ROOT_CERTIFICATES: createFileField('readable certificate files', (filePaths) =>
    filePaths.split(',').map((filePath) => new X509Certificate(readFileSync(filePath)).raw),
  ),
  GOOGLE_PACKAGE_NAME: z.string().min(1),
  GOOGLE_SERVICE_ACCOUNT_KEY: createFileField('a readable JSON key file', (filePath) =>
    serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))),
  ),
};

type StoreConfig = z.output<z.ZodObject<typeof storeConfigShape>>;

/** `fetchImplementation` sends every request to Google, the service account's sign-in included. */
export function createProductionStores(config: StoreConfig, fetchImplementation = fetch): Stores {
  const { client_email: email, private_key: key } = config.GOOGLE_SERVICE_ACCOUNT_KEY;
  return {
    apple: createAppleStore({
      rootCertificates: config.APPLE_ROOT_CERTIFICATES,
      bundleId: config.APPLE_BUNDLE_ID,
      appAppleId: config.APPLE_APP_ID,
      enableOnlineChecks: true,
    }),
    google: createGoogleStore({
      packageName: config.GOOGLE_PACKAGE_NAME,
      auth: new auth.JWT({
        email,
        key,
        scopes: [PUBLISHER_SCOPE],
        transporterOptions: {
          fetchImplementation,
          timeout: GOOGLE_TIMEOUT_MS,
          // The sign-in ignores `retry: false`, and its three attempts would outlast the app's timeout.
          retryConfig: { retry: 0 },
        },
      }),
    }),
  };
}
