// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext } from 'expo/config';

import { quoteEndpointsSchema } from './src/services/quotes/quoteEndpoint';
import { parsePublisherSettings } from './src/services/settings/publisherSettings';

/** Extends app.json with the settings that come from the build's environment. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  return {
    ...config,
    extra: {
      ...config.extra,
      publisher: parsePublisherSettings(process.env),
      quoteEndpoints: quoteEndpointsSchema.parse(JSON.parse(process.env.QUOTE_ENDPOINTS || '[]')),
    },
  };
}
