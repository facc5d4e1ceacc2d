import { z } from 'zod';

export interface PublisherSettings {
  supportEmail?: string;
  termsUrl?: string;
  privacyUrl?: string;
}

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Reads a build's environment variables. An unset or empty one is omitted; an invalid one throws. */
export function parsePublisherSettings(
  environment: Record<string, string | undefined>,
): PublisherSettings {
  function parseVariable(
    name: string,
    schema: z.ZodType<string>,
    description: string,
  ): string | undefined {
    const value = environment[name]?.trim();
    if (!value) return undefined;
    if (schema.safeParse(value).success) return value;
    throw new Error(`${name} must be ${description}, received ${value}`);
  }

  return {
    supportEmail: parseVariable('SUPPORT_EMAIL', z.email(), 'an email address'),
    termsUrl: parseVariable('TERMS_URL', httpsUrlSchema, 'an HTTPS URL'),
    privacyUrl: parseVariable('PRIVACY_URL', httpsUrlSchema, 'an HTTPS URL'),
  };
}
